import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE media (
      org_id uuid NOT NULL REFERENCES organisations (id),
      id uuid NOT NULL,
      object_key text,
      content_type text,
      taken_at timestamptz,
      uploaded_by uuid REFERENCES users (id),
      created_at timestamptz NOT NULL DEFAULT now(),
      erased_at timestamptz,
      PRIMARY KEY (id, org_id)
    );
    CREATE INDEX ON media (org_id)
      WHERE erased_at IS NOT NULL AND object_key IS NOT NULL;
  `.execute(database);
}
