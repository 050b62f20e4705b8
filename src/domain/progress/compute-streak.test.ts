import { computeStreak } from './compute-streak';

test.each([
  ['no met date', [], '2027-03-10', 0],
  ['today alone', ['2027-03-10'], '2027-03-10', 1],
  ['today not met yet', ['2027-03-08', '2027-03-09'], '2027-03-10', 2],
  ['yesterday missed', ['2027-03-07', '2027-03-08'], '2027-03-10', 0],
  ['an earlier gap', ['2027-03-07', '2027-03-09', '2027-03-10'], '2027-03-10', 2],
  ['unsorted dates across a year', ['2027-01-01', '2026-12-30', '2026-12-31'], '2027-01-01', 3],
  ['a missed leap day', ['2028-02-28', '2028-03-01'], '2028-03-01', 1],
  ['tomorrow met before westward travel', ['2027-03-10', '2027-03-11'], '2027-03-10', 2],
  ['a date far in the future', ['2027-03-10', '2030-01-01'], '2027-03-10', 1],
])('computes the streak with %s', (_, goalMetDates, today, expectedStreak) => {
  expect(computeStreak(goalMetDates, today)).toBe(expectedStreak);
});
