import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './services-context';

/** Returns the local date as YYYY-MM-DD, and re-renders at midnight and on return to the foreground. */
export function useToday(): string {
  const { clock, appLifecycle } = useServices();

  const subscribeToDate = useCallback(
    (onChange: () => void) => {
      let midnightTimer: ReturnType<typeof setTimeout> | undefined;
      function refreshDate(): void {
        const now = clock.getNow();
        clearTimeout(midnightTimer);
        midnightTimer = setTimeout(refreshDate, now.endOf('day').diff(now).toMillis() + 1);
        onChange();
      }
      refreshDate();
      const unsubscribe = appLifecycle.subscribe(refreshDate);
      return () => {
        clearTimeout(midnightTimer);
        unsubscribe();
      };
    },
    [clock, appLifecycle],
  );

  return useSyncExternalStore(subscribeToDate, () => clock.getNow().toISODate());
}
