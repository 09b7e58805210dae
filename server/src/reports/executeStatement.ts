import {sql} from 'kysely';
import type {Database} from '../database/database.types';
import {runPipelinedTransaction} from '../database/statements';
import type {SqlExpression} from './reportSource.types';

// The default page costs model a spinning disk, and would prefer the table to its covering index.
// An incremental sort invites plans that expect to stop early, and are far slower when they cannot.
const PLANNER_SETTINGS = sql`
  SET LOCAL seq_page_cost = 0.4;
  SET LOCAL random_page_cost = 0.4;
  SET LOCAL enable_incremental_sort = off;
  SET LOCAL work_mem = '32MB'`;

const SERIAL_SETTINGS = sql`${PLANNER_SETTINGS};
  SET LOCAL max_parallel_workers_per_gather = 0`;

/** Runs `statement` with the planner settings that favour the covering indexes. */
export function executeStatement<Row>(
  database: Database,
  statement: SqlExpression,
  {usesParallelWorkers = true} = {},
): Promise<Row[]> {
  return runPipelinedTransaction(database, async transaction => {
    const settings = usesParallelWorkers ? PLANNER_SETTINGS : SERIAL_SETTINGS;
    await settings.execute(transaction);
    return (await statement.execute(transaction)).rows as Row[];
  });
}
