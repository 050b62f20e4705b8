import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';

/** Formats an ISO date or timestamp as today, yesterday, or a date with its year when that differs. */
export function formatDate(isoText: string, now: DateTime, t: TFunction, language: string): string {
  const time = DateTime.fromISO(isoText, { zone: now.zone, locale: language });
  if (time.hasSame(now, 'day')) return t('common.time.today');
  if (time.hasSame(now.minus({ days: 1 }), 'day')) return t('common.time.yesterday');
  const year = time.hasSame(now, 'year') ? undefined : 'numeric';
  return time.toLocaleString({ year, month: 'short', day: 'numeric' });
}

/** Formats a timestamp in minutes within the last hour, and as `formatDate` before that. */
export function formatElapsedTime(
  timestamp: string,
  now: DateTime,
  t: TFunction,
  language: string,
): string {
  const minutes = Math.floor(now.diff(DateTime.fromISO(timestamp)).as('minutes'));
  if (minutes < 1) return t('common.time.justNow');
  if (minutes < 60) return t('common.time.minutesAgo', { minutes });
  return formatDate(timestamp, now, t, language);
}
