import {formatClockValue} from '@frondlet/core/sync';
import type {Database} from '../database/database.types';
import {isClockValueIssued} from '../documents/clock.repository';
import {ApiError} from '../http/ApiError';
import type {RequestAuth} from '../http/http.types';

/** Throws history_diverged when the client has seen a clock value that this database never issued. */
export async function assertSharedHistory(
  database: Database,
  {orgId, clock}: RequestAuth,
  lastServerUpdatedAt: number | undefined,
): Promise<void> {
  if (lastServerUpdatedAt === undefined || lastServerUpdatedAt === clock) {
    return;
  }
  if (!(await isClockValueIssued(database, orgId, lastServerUpdatedAt))) {
    throw new ApiError(
      'history_diverged',
      `this database never issued lastServerUpdatedAt=${formatClockValue(lastServerUpdatedAt)}; it was restored from a backup`,
    );
  }
}
