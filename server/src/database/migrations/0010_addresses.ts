import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Public OpenAddresses data, shared by all organisations.
    CREATE TABLE addresses (
      lat float8 NOT NULL,
      lng float8 NOT NULL,
      street text COLLATE "C" NOT NULL,
      number text COLLATE "C" NOT NULL,
      postcode text NOT NULL,
      city text NOT NULL,
      PRIMARY KEY (lat, lng, street, number)
    );
    CREATE INDEX ON addresses USING gist (point(lng, lat));
  `.execute(database);
}
