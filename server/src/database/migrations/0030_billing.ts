import {sql, type Kysely} from 'kysely';

// No foreign key points at a synced table: its row locks would make pushes wait for a
// run, and deadlock with an erasure. Rows of those tables are never deleted.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE statements (
      org_id uuid NOT NULL,
      id uuid NOT NULL,
      statement_number integer NOT NULL,
      run_id uuid NOT NULL,
      customer_id uuid NOT NULL,
      period_end_date date NOT NULL,
      issue_date date NOT NULL,
      issued_at timestamptz(3) NOT NULL,
      issued_by uuid NOT NULL,
      voided_at timestamptz(3),
      voided_by uuid,
      void_reason text,
      status text NOT NULL GENERATED ALWAYS AS (
        CASE WHEN voided_at IS NULL THEN 'issued' ELSE 'voided' END
      ) STORED,
      currency text NOT NULL,
      total_amount numeric(18, 2) NOT NULL,
      organisation_name text NOT NULL,
      organisation_address text,
      customer_name text NOT NULL,
      customer_email text,
      billing_address text,
      sort_key text COLLATE "C" NOT NULL,
      search_key text COLLATE "C" NOT NULL,
      lines json NOT NULL,
      previous_billed_rentals json NOT NULL,
      PRIMARY KEY (id, org_id),
      UNIQUE (org_id, statement_number)
    );
    CREATE INDEX ON statements (customer_id, statement_number);
    CREATE INDEX ON statements (run_id);

    CREATE TABLE billed_rentals (
      org_id uuid NOT NULL,
      rental_id uuid NOT NULL,
      date_ranges date[][] NOT NULL,
      daily_rate numeric(8, 2) NOT NULL,
      PRIMARY KEY (org_id, rental_id)
    );
  `.execute(database);
}
