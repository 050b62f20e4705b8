import { toHour24, toTimeOfDay } from './time-of-day';

test.each([
  [0, 12, 'am'],
  [11, 11, 'am'],
  [12, 12, 'pm'],
  [23, 11, 'pm'],
])('converts between hour %i and %i %s', (hour24, hour, period) => {
  const time = { period, hour, minute: 30 };

  expect(toTimeOfDay(hour24, 30)).toEqual(time);
  expect(toHour24(time)).toBe(hour24);
});
