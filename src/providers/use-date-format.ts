import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatElapsedTime } from '@/i18n/format-date';

import { useServices } from './services-context';

const REFRESH_INTERVAL_MS = 60_000;

export interface DateFormat {
  formatDate(isoText: string): string;
  formatElapsedTime(timestamp: string): string;
}

/** Returns formatters relative to the current time. Call it once in a screen, not in each row. */
export function useDateFormat(): DateFormat {
  const { t, i18n } = useTranslation();
  const { clock, appLifecycle } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useFocusEffect(
    useCallback(() => {
      const refreshNow = (): void => setNow(clock.getNow());
      refreshNow();
      const timer = setInterval(refreshNow, REFRESH_INTERVAL_MS);
      const unsubscribe = appLifecycle.subscribe(refreshNow);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [clock, appLifecycle]),
  );

  return {
    formatDate: (isoText) => formatDate(isoText, now, t, i18n.language),
    formatElapsedTime: (timestamp) => formatElapsedTime(timestamp, now, t, i18n.language),
  };
}
