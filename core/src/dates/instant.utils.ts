import type {Instant} from './date.utils';

/** Limits `time` to minimum..maximum; `minimum` wins when the bounds cross. */
export function clampInstant(
  time: Instant,
  minimum: Instant | undefined,
  maximum: Instant,
): Instant {
  const boundedTime = time < maximum ? time : maximum;
  return minimum !== undefined && minimum > boundedTime ? minimum : boundedTime;
}
