import {MINUTE_MS, SECOND_MS} from '../../config';
import type {MailState} from '@frondlet/core/mail';

/** Returns milliseconds, or false when every one of `states` is final. */
export function getMailPollInterval(
  states: readonly (MailState | null | undefined)[],
): number | false {
  return states.includes('queued')
    ? 2 * SECOND_MS
    : states.includes('retrying') && MINUTE_MS;
}
