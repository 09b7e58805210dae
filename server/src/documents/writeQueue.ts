import type {Database} from '../database/database.types';

const queueTailsByDatabase = new WeakMap<
  Database,
  Map<string, Promise<unknown>>
>();

/**
 * Runs this pool's writers of one organisation in turn. The clock lock would
 * serialise them too, but each waiter would hold a connection, so that one long
 * import could exhaust the pool for every other organisation.
 */
export async function enqueueWrite<Result>(
  database: Database,
  orgId: string,
  write: () => Promise<Result>,
): Promise<Result> {
  const queueTails =
    queueTailsByDatabase.get(database) ?? new Map<string, Promise<unknown>>();
  queueTailsByDatabase.set(database, queueTails);
  const result = queueTails.get(orgId)?.then(write, write) ?? write();
  queueTails.set(orgId, result);
  try {
    return await result;
  } finally {
    if (queueTails.get(orgId) === result) {
      queueTails.delete(orgId);
    }
  }
}
