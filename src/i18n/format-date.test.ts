import { DateTime } from 'luxon';

import { createI18n } from './create-i18n';
import { formatElapsedTime } from './format-date';

const NOW = DateTime.fromISO('2027-03-10T09:00', { zone: 'Asia/Seoul' });

test.each([
  ['2027-03-09T23:59:30Z', '방금'],
  ['2027-03-09T23:15:00Z', '45분 전'],
  ['2027-03-09T15:00:00Z', '오늘'],
  ['2027-03-09T14:59:00Z', '어제'],
  ['2027-01-03T03:00:00Z', '1월 3일'],
  ['2026-12-21T03:00:00Z', '2026년 12월 21일'],
])('formats %s as %s', (timestamp, expectedText) => {
  expect(formatElapsedTime(timestamp, NOW, createI18n('ko').t, 'ko')).toBe(expectedText);
});
