import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE mails (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      org_id uuid NOT NULL REFERENCES organisations (id),
      reference_id uuid NOT NULL,
      user_id uuid REFERENCES users (id),
      customer_id uuid,
      recipient text NOT NULL,
      encrypted_content bytea,
      state text NOT NULL DEFAULT 'queued',
      last_error text,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      sent_at timestamptz(3),
      FOREIGN KEY (customer_id, org_id) REFERENCES customers
    );
    CREATE INDEX ON mails (org_id, reference_id);
  `.execute(database);
}
