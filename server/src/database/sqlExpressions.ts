import {sql, type RawBuilder} from 'kysely';

// Expiry uses the database's clock, so that all server processes agree.
export const CURRENT_TIME = sql<string>`now()`;

export function addToCurrentTime(durationMs: number): RawBuilder<string> {
  return sql`now() + ${durationMs} * interval '1 millisecond'`;
}
