export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
/** For requests with large bodies: push, pull, images and files. */
export const TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;
/** After it, a browser starts from the build that its service worker stored. */
export const PAGE_TIMEOUT_MS = 3 * SECOND_MS;

export const SYNC_INTERVAL_MS = MINUTE_MS;
export const LOCATION_TIMEOUT_MS = 15 * SECOND_MS;

export const HISTORY_WINDOW_DAYS = 90;
/** How long acknowledged actions are kept, to send again after a server restore. */
export const RETENTION_MS = 7 * DAY_MS;

export const PLAN_WARNING_DAYS = 5;
export const PLAN_OFFLINE_LIMIT_DAYS = 7;

/** The entry list reads at least this many entries from the device at a time. */
export const RECENT_ENTRY_COUNT = 1_000;
/** Offline, it reads this many for a sort other than newest first. The limit bounds memory and sorting time. */
export const SORTED_ENTRY_COUNT = 40_000;
