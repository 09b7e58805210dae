import {sql, type Kysely} from 'kysely';

const HAS_NOTE = sql`short_search_key > '' AND NOT deleted`;

/** Entry reports find a search's plants and notes, and join the rentals, without visiting the tables. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    DROP INDEX care_entries_plant_id_captured_at_idx;
    CREATE INDEX care_entries_plant_idx ON care_entries (plant_id, captured_at)
      INCLUDE (id, org_id, rental_id, user_id, deleted, type);
    CREATE INDEX care_entries_note_idx ON care_entries (org_id, captured_at)
      INCLUDE (id, plant_id, rental_id, user_id, type, short_search_key)
      WHERE ${HAS_NOTE};

    DROP INDEX condition_entries_latest_idx;
    CREATE INDEX condition_entries_plant_idx ON condition_entries (plant_id, captured_at, id)
      INCLUDE (org_id, rental_id, user_id, deleted, plant_rating, pot_rating);
    CREATE INDEX condition_entries_note_idx ON condition_entries (org_id, captured_at)
      INCLUDE (id, plant_id, rental_id, user_id, plant_rating, pot_rating, short_search_key)
      WHERE ${HAS_NOTE};

    CREATE INDEX rentals_header_idx ON rentals (id)
      INCLUDE (org_id, customer_id, plant_id, start_date, planned_return_date, deleted, state);
  `.execute(database);
}
