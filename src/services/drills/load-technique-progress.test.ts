import { getDrills } from '@/catalog/drills';

import { readGrowth } from '../../../test/support/progress-fixtures';
import { createTestServices } from '../../../test/support/test-services';
import { submitAnswer } from './submit-answer';

const [drill] = getDrills();

async function loadProgressAfter(answers) {
  const services = await createTestServices();
  for (const answer of answers) {
    services.clock.addTime({ minutes: 1 });
    await submitAnswer(services, drill, answer);
  }
  return (await readGrowth(services)).techniques;
}

test('totals the 405 drills', async () => {
  const progress = await loadProgressAfter([]);

  expect(progress.reduce((total, { totalCount }) => total + totalCount, 0)).toBe(405);
});

test('has no accuracy for a technique without attempts', async () => {
  const [, otherProgress] = await loadProgressAfter([drill.modelAnswer]);

  expect(otherProgress).toMatchObject({ passedCount: 0, accuracy: null });
});

test('counts a passed drill once, whatever its later attempts', async () => {
  const [progress] = await loadProgressAfter([drill.modelAnswer, drill.modelAnswer, drill.source]);

  expect(progress.passedCount).toBe(1);
});

test('computes accuracy over the latest 50 attempts', async () => {
  const answers = [...Array(20).fill(drill.source), ...Array(40).fill(drill.modelAnswer)];

  const [progress] = await loadProgressAfter(answers);

  expect(progress.accuracy).toBe(0.8);
});
