import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE sessions ADD last_sync_at timestamptz(3)`.execute(
    database,
  );
}
