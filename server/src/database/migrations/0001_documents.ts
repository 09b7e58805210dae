import {sql, type Kysely} from 'kysely';

// `document` is the JSON that a pull returns; the other columns are its projection
// for constraints, joins and sorting. server_updated_at is in microseconds.
const DOCUMENT_COLUMNS = sql`
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  server_updated_at bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  version integer NOT NULL DEFAULT 1,
  deleted boolean NOT NULL,
  document json NOT NULL,
  PRIMARY KEY (id, org_id)
`;

const NAME_KEY_COLUMNS = sql`
  sort_key text COLLATE "C" NOT NULL,
  search_key text COLLATE "C" NOT NULL
`;

const DEFERRED = sql`DEFERRABLE INITIALLY DEFERRED`;

// The predicate hides the index from foreign key checks. Before a table is analysed, the
// planner would pick it for `id = $1 AND org_id = $2` and scan the organisation per check.
// Any other index that starts with org_id needs a predicate for the same reason.
const CURSOR_INDEX = sql`(org_id, server_updated_at) WHERE server_updated_at > 0`;

const ENTRY_COLUMNS = sql`
  ${DOCUMENT_COLUMNS},
  plant_id uuid NOT NULL,
  rental_id uuid,
  user_id uuid NOT NULL,
  visit_id uuid,
  captured_at timestamptz NOT NULL,
  search_key text COLLATE "C" NOT NULL
`;

// Foreign keys run one query per row and key, which doubles the cost of storing a care visit.
// This checks a whole statement at once. The referenced rows cannot disappear: deleting is soft.
const CARE_ENTRY_REFERENCE_CHECK = sql`
  CREATE FUNCTION check_care_entry_references() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    IF EXISTS (
      SELECT FROM (SELECT DISTINCT org_id, plant_id, rental_id, user_id FROM written) AS entry
      WHERE (SELECT 1 FROM plants WHERE id = entry.plant_id AND org_id = entry.org_id) IS NULL
        OR (SELECT 1 FROM users WHERE id = entry.user_id AND org_id = entry.org_id) IS NULL
        OR rental_id IS NOT NULL
          AND (SELECT 1 FROM rentals WHERE id = entry.rental_id AND org_id = entry.org_id) IS NULL
    ) THEN
      RAISE foreign_key_violation
        USING MESSAGE = 'plant_id, rental_id or user_id of a care entry is not present in its organisation';
    END IF;
    RETURN NULL;
  END $$;
  CREATE TRIGGER check_inserted_references AFTER INSERT ON care_entries
    REFERENCING NEW TABLE AS written EXECUTE FUNCTION check_care_entry_references();
  CREATE TRIGGER check_updated_references AFTER UPDATE ON care_entries
    REFERENCING NEW TABLE AS written EXECUTE FUNCTION check_care_entry_references()
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE organisations (
      ${DOCUMENT_COLUMNS},
      name text NOT NULL,
      plan_active boolean NOT NULL,
      time_zone text NOT NULL,
      currency text NOT NULL,
      language text,
      UNIQUE (id),
      CHECK (org_id = id)
    );

    CREATE TABLE users (
      ${DOCUMENT_COLUMNS},
      ${NAME_KEY_COLUMNS},
      display_name text NOT NULL,
      email text NOT NULL,
      role text NOT NULL,
      active boolean NOT NULL,
      erased_at timestamptz,
      UNIQUE (id),
      FOREIGN KEY (org_id) REFERENCES organisations (id) ${DEFERRED}
    );
    CREATE UNIQUE INDEX users_email_key ON users (lower(email));

    CREATE TABLE species (
      ${DOCUMENT_COLUMNS},
      ${NAME_KEY_COLUMNS},
      common_name text NOT NULL,
      botanical_name text,
      FOREIGN KEY (org_id) REFERENCES organisations (id) ${DEFERRED}
    );

    CREATE TABLE customers (
      ${DOCUMENT_COLUMNS},
      ${NAME_KEY_COLUMNS},
      name text NOT NULL,
      billing_address text,
      erased_at timestamptz,
      FOREIGN KEY (org_id) REFERENCES organisations (id) ${DEFERRED}
    );

    CREATE TABLE plants (
      ${DOCUMENT_COLUMNS},
      ${NAME_KEY_COLUMNS},
      code text NOT NULL,
      normalized_code text COLLATE "C",
      species_id uuid NOT NULL,
      status text NOT NULL,
      current_rental_id uuid,
      rental_count integer NOT NULL,
      purchase_date date,
      -- Deferrable, so that one statement can swap two codes.
      CONSTRAINT plants_code_key UNIQUE (normalized_code, org_id) DEFERRABLE,
      CHECK (deleted = (normalized_code IS NULL)),
      FOREIGN KEY (species_id, org_id) REFERENCES species ${DEFERRED}
    );
    CREATE INDEX ON plants (org_id, sort_key, id) WHERE NOT deleted;
    CREATE INDEX ON plants (species_id);
    CREATE INDEX ON species (org_id, sort_key, id) WHERE NOT deleted;
    CREATE INDEX ON customers (org_id, sort_key, id) WHERE NOT deleted;

    CREATE TABLE rentals (
      ${DOCUMENT_COLUMNS},
      plant_id uuid NOT NULL,
      customer_id uuid,
      lender_user_id uuid NOT NULL,
      state text NOT NULL,
      start_date date,
      planned_return_date date,
      return_date date,
      signed_at timestamptz,
      returned_at timestamptz,
      daily_rate numeric(8, 2),
      amount_due numeric(15, 2),
      out_condition_id uuid,
      return_condition_id uuid,
      out_signature_group_id uuid,
      return_signature_group_id uuid,
      replaces_rental_id uuid,
      conflict_reason text,
      created_at timestamptz NOT NULL,
      FOREIGN KEY (plant_id, org_id) REFERENCES plants ${DEFERRED},
      FOREIGN KEY (customer_id, org_id) REFERENCES customers ${DEFERRED},
      FOREIGN KEY (lender_user_id, org_id) REFERENCES users ${DEFERRED},
      FOREIGN KEY (replaces_rental_id, org_id) REFERENCES rentals ${DEFERRED}
    );
    -- Signature paths compress poorly, and every pull would have to decompress them.
    ALTER TABLE rentals ALTER document SET STORAGE EXTERNAL;
    CREATE UNIQUE INDEX rentals_active_plant_key ON rentals (plant_id, org_id)
      WHERE state = 'active';
    CREATE INDEX ON rentals (plant_id);
    CREATE INDEX ON rentals (customer_id);
    CREATE INDEX ON rentals (out_signature_group_id)
      WHERE out_signature_group_id IS NOT NULL;
    CREATE INDEX ON rentals (return_signature_group_id)
      WHERE return_signature_group_id IS NOT NULL;

    CREATE TABLE care_entries (
      ${ENTRY_COLUMNS},
      type text NOT NULL
    );
    ${CARE_ENTRY_REFERENCE_CHECK};

    CREATE TABLE condition_entries (
      ${ENTRY_COLUMNS},
      plant_rating text NOT NULL,
      pot_rating text NOT NULL,
      FOREIGN KEY (plant_id, org_id) REFERENCES plants ${DEFERRED},
      FOREIGN KEY (rental_id, org_id) REFERENCES rentals ${DEFERRED},
      FOREIGN KEY (user_id, org_id) REFERENCES users ${DEFERRED}
    );

    CREATE INDEX ON care_entries (plant_id, captured_at);
    CREATE INDEX ON care_entries (rental_id) WHERE rental_id IS NOT NULL;
    CREATE INDEX ON condition_entries (plant_id, captured_at);
    CREATE INDEX ON condition_entries (rental_id) WHERE rental_id IS NOT NULL;

    ALTER TABLE plants
      ADD FOREIGN KEY (current_rental_id, org_id) REFERENCES rentals ${DEFERRED};
    ALTER TABLE rentals
      ADD FOREIGN KEY (out_condition_id, org_id) REFERENCES condition_entries ${DEFERRED},
      ADD FOREIGN KEY (return_condition_id, org_id) REFERENCES condition_entries ${DEFERRED};

    CREATE TABLE deletion_requests (
      ${DOCUMENT_COLUMNS},
      requested_by uuid NOT NULL,
      subject_type text NOT NULL,
      subject_id uuid NOT NULL,
      state text NOT NULL,
      FOREIGN KEY (requested_by, org_id) REFERENCES users ${DEFERRED}
    );

    CREATE INDEX ON organisations ${CURSOR_INDEX};
    CREATE INDEX ON users ${CURSOR_INDEX};
    CREATE INDEX ON species ${CURSOR_INDEX};
    CREATE INDEX ON customers ${CURSOR_INDEX};
    CREATE INDEX ON plants ${CURSOR_INDEX};
    CREATE INDEX ON rentals ${CURSOR_INDEX};
    CREATE INDEX ON care_entries ${CURSOR_INDEX};
    CREATE INDEX ON condition_entries ${CURSOR_INDEX};
    CREATE INDEX ON deletion_requests ${CURSOR_INDEX};

    CREATE TABLE sync_clocks (
      org_id uuid PRIMARY KEY REFERENCES organisations (id),
      clock bigint NOT NULL
    );

    CREATE TABLE sync_clock_ranges (
      org_id uuid NOT NULL,
      first_value bigint NOT NULL,
      last_value bigint NOT NULL,
      PRIMARY KEY (org_id, last_value)
    );

    CREATE TABLE push_results (
      org_id uuid NOT NULL,
      item_id uuid NOT NULL,
      result json NOT NULL,
      PRIMARY KEY (item_id, org_id)
    );

    CREATE TABLE audit_events (
      org_id uuid NOT NULL,
      id bigint GENERATED ALWAYS AS IDENTITY,
      occurred_at timestamptz NOT NULL,
      user_id uuid,
      action text NOT NULL,
      collection text NOT NULL,
      doc_id uuid NOT NULL,
      conflict_reason text,
      note text,
      previous_values json,
      new_values json,
      subject_ids uuid[],
      PRIMARY KEY (org_id, id)
    );
    CREATE INDEX ON audit_events (doc_id, id);
    CREATE INDEX ON audit_events (org_id, id) WHERE conflict_reason IS NOT NULL;
  `.execute(database);
}
