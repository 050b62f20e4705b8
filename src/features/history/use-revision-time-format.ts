import { DateTime } from 'luxon';

import { useServices } from '@/providers/services-context';
import { useDateFormat } from '@/providers/use-date-format';
import { useLanguage } from '@/providers/use-language';

/** Returns a function that formats a timestamp as its local date and time of day. */
export function useRevisionTimeFormat(): (timestamp: string) => string {
  const { clock } = useServices();
  const { formatDate } = useDateFormat();
  const locale = useLanguage();
  return (timestamp) => {
    const time = DateTime.fromISO(timestamp, { zone: clock.getNow().zone, locale });
    return `${formatDate(timestamp)} ${time.toLocaleString(DateTime.TIME_SIMPLE)}`;
  };
}
