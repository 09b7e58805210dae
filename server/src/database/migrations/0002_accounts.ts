import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE accounts (
      user_id uuid PRIMARY KEY REFERENCES users (id),
      password_hash text,
      last_sync_at timestamptz(3)
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES accounts,
      token_hash bytea NOT NULL UNIQUE,
      previous_token_hash bytea UNIQUE,
      expires_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE invitations (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      org_id uuid NOT NULL REFERENCES organisations (id),
      email text NOT NULL,
      role text NOT NULL,
      code_hash bytea NOT NULL UNIQUE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      expires_at timestamptz(3) NOT NULL,
      UNIQUE (org_id, email)
    );

    CREATE TABLE password_resets (
      code_hash bytea PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES accounts,
      expires_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON password_resets (user_id);

    CREATE UNLOGGED TABLE rate_limits (
      key_hash bytea PRIMARY KEY,
      attempt_count integer NOT NULL,
      expires_at timestamptz(3) NOT NULL
    );
  `.execute(database);
}
