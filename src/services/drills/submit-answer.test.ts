import { getDailyLog } from '@/storage/daily-log-repository';
import { drillAttempts } from '@/storage/schema';

import { createDrill } from '../../../test/support/create-drill';
import { createTestServices } from '../../../test/support/test-services';
import { submitAnswer } from './submit-answer';

const drill = createDrill();

function readAttempts({ database }) {
  return database.read((connection) => connection.select().from(drillAttempts));
}

function readDailyLog({ database }, date = '2027-03-10') {
  return database.read((connection) => getDailyLog(connection, date));
}

test('stores the trimmed answer with its grade and local date', async () => {
  const services = await createTestServices();
  services.clock.setTime('2027-03-11T00:30');

  await submitAnswer(services, drill, ` ${drill.modelAnswer}\n`);

  expect(await readAttempts(services)).toMatchObject([
    {
      drillId: drill.id,
      answer: drill.modelAnswer,
      passed: true,
      at: expect.stringMatching(/^2027-03-10T15:30/),
      localDate: '2027-03-11',
    },
  ]);
});

test('does not count a failed attempt toward the goal', async () => {
  const services = await createTestServices();

  await submitAnswer(services, drill, drill.source);

  expect(await readDailyLog(services)).toMatchObject({ drillsDone: 0, goalMet: false });
});

test('counts a drill once a day', async () => {
  const services = await createTestServices();
  const answers = [drill.source, drill.modelAnswer, drill.modelAnswer];

  await Promise.all(answers.map((answer) => submitAnswer(services, drill, answer)));

  expect(await readDailyLog(services)).toMatchObject({ drillsDone: 1, goalMet: true });
});

test('counts a drill again on the next date', async () => {
  const services = await createTestServices();
  await submitAnswer(services, drill, drill.modelAnswer);
  services.clock.addTime({ days: 1 });

  await submitAnswer(services, drill, drill.modelAnswer);

  expect(await readDailyLog(services, '2027-03-11')).toMatchObject({ drillsDone: 1 });
});

test('credits a write that is retried after midnight to the date of submittedAt', async () => {
  const services = await createTestServices();
  const submittedAt = services.clock.getNow();
  services.clock.addTime({ days: 1 });

  await submitAnswer(services, drill, drill.modelAnswer, submittedAt);

  expect(await readDailyLog(services, '2027-03-10')).toMatchObject({ drillsDone: 1 });
});

test('stores neither the attempt nor the credit when the commit fails', async () => {
  const services = await createTestServices();
  services.disk.state = 'full';

  await expect(submitAnswer(services, drill, drill.modelAnswer)).rejects.toThrow('full');

  expect(await readAttempts(services)).toEqual([]);
  expect(await readDailyLog(services)).toMatchObject({ drillsDone: 0 });
});

test.each([
  ['blank', ' \u200B\u3164\n'],
  ['too-long', '가'.repeat(501)],
])('rejects a %s answer', async (expectedError, answer) => {
  const services = await createTestServices();

  await expect(submitAnswer(services, drill, answer)).rejects.toThrow(expectedError);
});
