import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    DROP INDEX plants_org_id_sort_key_id_idx;
    CREATE INDEX plants_report_idx ON plants (org_id, sort_key, id)
      INCLUDE (species_id, search_key) WHERE NOT deleted;
  `.execute(database);
}
