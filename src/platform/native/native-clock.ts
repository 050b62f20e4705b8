import { getCalendars } from 'expo-localization';
import { DateTime } from 'luxon';

import type { Clock } from '../clock';

/**
 * Hermes caches the system time zone for the lifetime of the process. After the device's zone
 * changes, the clock therefore converts to the zone that the OS names.
 */
export function createNativeClock(): Clock {
  const launchTimeZone = getCalendars()[0].timeZone;
  return {
    getNow() {
      const systemTime = DateTime.now();
      const { timeZone } = getCalendars()[0];
      if (timeZone === null || timeZone === launchTimeZone) return systemTime;
      const zonedTime = systemTime.setZone(timeZone);
      return zonedTime.isValid ? zonedTime : systemTime;
    },
  };
}
