import type { DateTime } from 'luxon';

export interface Clock {
  /** Returns the current time in the device's current time zone. */
  getNow(): DateTime<true>;
}
