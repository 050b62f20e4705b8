import { toDayNumber, toIsoDate } from './day-number';

const CALENDAR_DAY_COUNT = 42;

export interface CalendarDay {
  date: string;
  goalMet: boolean;
}

/** Lists the six weeks that end at `today`, oldest day first. */
export function listCalendarDays(goalMetDates: readonly string[], today: string): CalendarDay[] {
  const metDates = new Set(goalMetDates);
  const firstDayNumber = toDayNumber(today) - CALENDAR_DAY_COUNT + 1;
  return Array.from({ length: CALENDAR_DAY_COUNT }, (_, index) => {
    const date = toIsoDate(firstDayNumber + index);
    return { date, goalMet: metDates.has(date) };
  });
}
