import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/services-context';
import { useDateFormat } from '@/providers/use-date-format';
import { useLanguage } from '@/providers/use-language';

/** Returns a function that formats a timestamp as its local date and time of day. */
export function useRevisionTimeFormat(): (timestamp: string) => string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useDateFormat();
  const locale = useLanguage();
  return (timestamp) => {
    const time = DateTime.fromISO(timestamp, { zone: clock.getNow().zone, locale });
    return t('history.dateTime', {
      date: formatDate(timestamp),
      time: time.toLocaleString(DateTime.TIME_SIMPLE),
    });
  };
}
