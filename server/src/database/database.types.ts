import type {Kysely, Transaction} from 'kysely';

/**
 * Table name to row type, both in camel case. Each area adds its own tables:
 * `declare module '../database/database.types' { interface Tables { ... } }`.
 */
export interface Tables {}

/** A DatabaseTransaction is assignable to this type. */
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;
