import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // A type change rewrites the table without the dead rows and deferred trigger events of an UPDATE.
  await sql`
    ALTER TABLE plants ADD pot_description text, ADD created_at timestamptz;
    ALTER TABLE plants
      ALTER pot_description TYPE text USING document ->> 'potDescription',
      ALTER created_at TYPE timestamptz USING (document ->> 'createdAt')::timestamptz,
      ALTER created_at SET NOT NULL;
  `.execute(database);
}
