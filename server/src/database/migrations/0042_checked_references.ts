import {sql, type Kysely} from 'kysely';

/** A push has checked each reference under the organisation's lock, so its inserts skip the second check. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE OR REPLACE TRIGGER check_inserted_references AFTER INSERT ON care_entries
      REFERENCING NEW TABLE AS written
      WHEN (current_setting('frondlet.references_checked', true) IS DISTINCT FROM 'on')
      EXECUTE FUNCTION check_care_entry_references()
  `.execute(database);
}
