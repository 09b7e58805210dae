import {sql, type Kysely} from 'kysely';

// An index-only scan visits the table for every page that changed since the last vacuum.
const FREQUENT_VACUUM = sql`SET (
  autovacuum_vacuum_scale_factor = 0.02,
  autovacuum_vacuum_insert_scale_factor = 0.02
)`;

// A B-tree entry holds at most 2,704 bytes. Longer notes are found through a partial index.
const SHORT_SEARCH_KEY = sql`ADD short_search_key text COLLATE "C" GENERATED ALWAYS AS (
  CASE WHEN octet_length(search_key) <= 1000 THEN search_key END
) STORED`;

const EXCEPTIONAL_ENTRY_INDEX = sql`(org_id) WHERE deleted OR short_search_key IS NULL`;

/**
 * One covering index per large table holds every column that a report filters or sorts by.
 * A scan rejects a row by a key column in half the time that an included column takes.
 */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE rentals ${FREQUENT_VACUUM};
    CREATE INDEX rentals_report_idx ON rentals (org_id, state, start_date)
      INCLUDE (id, customer_id, plant_id, lender_user_id, planned_return_date, return_date,
        daily_rate, amount_due, returned_at, created_at, updated_at)
      WHERE NOT deleted;
    CREATE STATISTICS rentals_return_date_stats
      ON (coalesce(return_date, planned_return_date)) FROM rentals;

    ALTER TABLE care_entries ${SHORT_SEARCH_KEY}, ${FREQUENT_VACUUM};
    CREATE INDEX care_entries_report_idx ON care_entries
      (org_id, captured_at, id, user_id, type, short_search_key)
      INCLUDE (plant_id, rental_id) WHERE NOT deleted;
    CREATE INDEX ON care_entries ${EXCEPTIONAL_ENTRY_INDEX};

    ALTER TABLE condition_entries ${SHORT_SEARCH_KEY}, ${FREQUENT_VACUUM};
    CREATE INDEX condition_entries_report_idx ON condition_entries
      (org_id, captured_at, id, user_id, plant_rating, pot_rating, short_search_key)
      INCLUDE (plant_id, rental_id) WHERE NOT deleted;
    CREATE INDEX ON condition_entries ${EXCEPTIONAL_ENTRY_INDEX};

    DROP INDEX condition_entries_plant_id_captured_at_idx;
    CREATE INDEX condition_entries_latest_idx ON condition_entries (plant_id, captured_at, id)
      INCLUDE (org_id, deleted, plant_rating, pot_rating);
  `.execute(database);
}
