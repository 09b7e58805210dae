import type {Instant} from '@frondlet/core/dates';
import {DAY_MS, HISTORY_WINDOW_DAYS} from '../../config';
import type {LocalStore} from '../storage/LocalStore';

export function pickLatest(
  clockValues: readonly (string | undefined)[],
): string | undefined {
  return clockValues.reduce((latest, value) =>
    (value ?? '') > (latest ?? '') ? value : latest,
  );
}

/** The server answers history_diverged unless its database issued this value. */
export function getLastServerUpdatedAt(store: LocalStore): string | undefined {
  return pickLatest([
    store.syncState.lastAcknowledgedAt,
    store.documents.manifest.lastServerUpdatedAt,
  ]);
}

export function subtractDuration(time: Instant, durationMs: number): Instant {
  return new Date(Date.parse(time) - durationMs).toISOString();
}

export function getHistoryWindowStart(serverTime: Instant): Instant {
  return subtractDuration(serverTime, HISTORY_WINDOW_DAYS * DAY_MS);
}
