import type { TFunction } from 'i18next';

export const DAY_PERIODS = ['am', 'pm'] as const;

/** A time on the 12-hour clock. */
export interface TimeOfDay {
  period: (typeof DAY_PERIODS)[number];
  /** From 1 to 12. */
  hour: number;
  minute: number;
}

export function toTimeOfDay(hour24: number, minute: number): TimeOfDay {
  return { period: hour24 < 12 ? 'am' : 'pm', hour: hour24 % 12 || 12, minute };
}

export function toHour24({ period, hour }: TimeOfDay): number {
  return (hour % 12) + (period === 'pm' ? 12 : 0);
}

export function formatMinute(minute: number): string {
  return String(minute).padStart(2, '0');
}

export function formatTimeOfDay({ period, hour, minute }: TimeOfDay, t: TFunction): string {
  return t('settings.reminder.timeFormat', {
    period: t(`settings.reminder.periods.${period}`),
    hour,
    minute: formatMinute(minute),
  });
}
