import { saveSlotTexts } from '../../../test/support/library-fixtures';
import { passDrills, readGrowth } from '../../../test/support/progress-fixtures';
import { createTestServices } from '../../../test/support/test-services';
import { createDraft } from '../pieces/create-draft';
import { changeSettings } from '../settings/change-settings';

const SEOUL = 'Asia/Seoul';
const LOS_ANGELES = 'America/Los_Angeles';

/** Appends one sentence to one piece at each `[zone, localTime]`. */
async function writeSentencesAt(services, localTimes) {
  const pieceId = await createDraft(services, { genre: 'free' });
  let text = '';
  for (const [index, [zone, localTime]] of localTimes.entries()) {
    services.clock.setZone(zone);
    services.clock.setTime(localTime);
    text += `${index + 1}번째 문장이다.\n`;
    await saveSlotTexts(services, pieceId, [text]);
  }
}

test.each([
  {
    event: 'midnight',
    localTimes: [
      [SEOUL, '2027-03-10T23:59'],
      [SEOUL, '2027-03-11T00:00'],
    ],
    expectedRows: [
      ['2027-03-10', 1],
      ['2027-03-11', 1],
    ],
  },
  {
    event: 'the start of daylight saving',
    localTimes: [
      [LOS_ANGELES, '2027-03-13T23:30'],
      [LOS_ANGELES, '2027-03-14T03:30'],
      [LOS_ANGELES, '2027-03-15T00:10'],
    ],
    expectedRows: [
      ['2027-03-13', 1],
      ['2027-03-14', 1],
      ['2027-03-15', 1],
    ],
  },
  {
    event: 'the end of daylight saving',
    localTimes: [
      [LOS_ANGELES, '2027-11-07T00:10'],
      [LOS_ANGELES, '2027-11-07T23:50'],
      [LOS_ANGELES, '2027-11-08T00:10'],
    ],
    expectedRows: [
      ['2027-11-07', 2],
      ['2027-11-08', 1],
    ],
  },
  {
    event: 'travel from Seoul to Los Angeles on one date',
    localTimes: [
      [SEOUL, '2027-03-09T09:00'],
      [SEOUL, '2027-03-10T08:00'],
      [LOS_ANGELES, '2027-03-10T22:00'],
    ],
    expectedRows: [
      ['2027-03-09', 1],
      ['2027-03-10', 2],
    ],
  },
  {
    event: 'travel that returns to the previous date',
    localTimes: [
      [SEOUL, '2027-03-10T09:00'],
      [SEOUL, '2027-03-11T00:30'],
      [LOS_ANGELES, '2027-03-10T20:00'],
    ],
    expectedRows: [
      ['2027-03-10', 2],
      ['2027-03-11', 1],
    ],
  },
])('keeps one row per date and the streak across $event', async ({ localTimes, expectedRows }) => {
  const services = await createTestServices();

  await writeSentencesAt(services, localTimes);

  expect(
    await services.driver.executeStatement(
      'SELECT date, sentences_written FROM daily_logs ORDER BY date',
    ),
  ).toEqual(expectedRows);
  expect((await readGrowth(services)).streak).toBe(expectedRows.length);
});

test('adds drills and sentences toward one goal', async () => {
  const services = await createTestServices();
  await changeSettings(services, { dailyGoal: 3 });
  await passDrills(services, 2);

  await writeSentencesAt(services, [[SEOUL, '2027-03-10T10:00']]);

  expect((await readGrowth(services)).todayLog).toMatchObject({
    drillsDone: 2,
    sentencesWritten: 1,
    goalMet: true,
  });
});
