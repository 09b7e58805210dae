/** A time zone in which midnight is at least 4 hours away, so that today's date cannot change during a test. */
export const STABLE_DATE_TIME_ZONE =
  new Date().getUTCHours() < 18 ? 'Europe/Berlin' : 'Asia/Tokyo';
