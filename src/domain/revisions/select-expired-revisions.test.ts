import { DateTime } from 'luxon';

import { selectExpiredRevisions } from './select-expired-revisions';

const NOW = DateTime.fromISO('2027-06-30T12:00Z');

/** Each row is `[date, characterCount, reason]`. Returns the indexes of the expired rows. */
function selectExpiredIndexes(...rows) {
  const revisions = rows.map(([date, characterCount, reason = 'pause'], id) => ({
    id,
    reason,
    characterCount,
    createdAt: `${date}T09:00:00.000Z`,
  }));
  return selectExpiredRevisions(revisions, NOW).map(({ id }) => id);
}

test('keeps every revision of the last 7 days', () => {
  expect(selectExpiredIndexes(['2027-06-24', 10], ['2027-06-24', 20])).toEqual([]);
});

test('keeps the longest revision of each earlier day', () => {
  expect(selectExpiredIndexes(['2027-06-01', 900], ['2027-06-01', 20], ['2027-06-02', 5])).toEqual([
    1,
  ]);
});

test('keeps the longest revision of each month after 90 days', () => {
  expect(selectExpiredIndexes(['2027-01-01', 10], ['2027-01-20', 20], ['2027-02-01', 5])).toEqual([
    0,
  ]);
});

test.each(['finish', 'backup-restore'])('never expires a %s revision', (reason) => {
  expect(selectExpiredIndexes(['2027-01-01', 10, reason], ['2027-01-01', 20])).toEqual([]);
});
