import { listCalendarDays } from './list-calendar-days';

test('lists 42 distinct dates that end today', () => {
  const dates = listCalendarDays([], '2027-01-09').map(({ date }) => date);

  expect([dates[0], dates.at(-1), new Set(dates).size]).toEqual(['2026-11-29', '2027-01-09', 42]);
});

test('marks only the met dates in its range', () => {
  const days = listCalendarDays(['2026-11-28', '2026-12-31', '2027-01-10'], '2027-01-09');

  expect(days.filter(({ goalMet }) => goalMet)).toEqual([{ date: '2026-12-31', goalMet: true }]);
});
