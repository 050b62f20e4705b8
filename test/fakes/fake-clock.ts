import { DateTime, type DurationLike, Duration } from 'luxon';

import type { Clock } from '@/platform/clock';

/** Runs with `Date.now`, so Jest's fake timers advance it. */
export interface FakeClock extends Clock {
  /** Sets the local time in the current zone, from ISO 8601. No timer fires. */
  setTime(localTime: string): void;
  /** Moves the time by `duration`. No timer fires. */
  addTime(duration: DurationLike): void;
  /** Changes the IANA time zone and keeps the instant. */
  setZone(zone: string): void;
}

export function createFakeClock(): FakeClock {
  let zone = 'system';
  let offsetMs = 0;
  return {
    getNow() {
      const now = DateTime.fromMillis(Date.now() + offsetMs, { zone });
      if (!now.isValid) throw new RangeError(`zone ${zone} or offsetMs ${offsetMs} is invalid`);
      return now;
    },
    setTime(localTime) {
      offsetMs = DateTime.fromISO(localTime, { zone }).toMillis() - Date.now();
    },
    addTime(duration) {
      offsetMs += Duration.fromDurationLike(duration).toMillis();
    },
    setZone(nextZone) {
      zone = nextZone;
    },
  };
}
