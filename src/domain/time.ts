import type { DateTime } from 'luxon';

/** Formats `time` as ISO 8601 in UTC, so that stored timestamps sort as strings. */
export function toTimestamp(time: DateTime<true>): string {
  return time.toUTC().toISO();
}
