import { getDrills } from '@/catalog/drills';
import { replaceFlagCounts } from '@/storage/flag-count-repository';
import { updatePiece } from '@/storage/piece-repository';

import { createCompleteDraft } from '../../../test/support/library-fixtures';
import { createTestServices } from '../../../test/support/test-services';
import { loadSessionPlan } from './load-session-plan';
import { submitAnswer } from './submit-answer';

function readPlan({ database }, technique?) {
  return database.read((connection) => loadSessionPlan(connection, technique, []));
}

async function createFlaggedDraft(services, technique, flagCount) {
  const pieceId = await createCompleteDraft(services, 'free', '초고');
  await services.database.write((connection) =>
    replaceFlagCounts(connection, pieceId, [{ technique, flagCount }]),
  );
  return pieceId;
}

test('starts with the technique that is flagged most across drafts', async () => {
  const services = await createTestServices();
  await createFlaggedDraft(services, 'hedges', 3);
  await createFlaggedDraft(services, 'verbs', 2);
  await createFlaggedDraft(services, 'verbs', 2);

  const { drills } = await readPlan(services);

  expect(drills[0].technique).toBe('verbs');
});

test('ignores the flags of a piece in the trash', async () => {
  const services = await createTestServices();
  await createFlaggedDraft(services, 'hedges', 1);
  const pieceId = await createFlaggedDraft(services, 'verbs', 9);
  await services.database.write((connection) =>
    updatePiece(connection, pieceId, { deletedAt: '2027-03-10T00:00:00.000Z' }),
  );

  const { drills } = await readPlan(services);

  expect(drills[0].technique).toBe('hedges');
});

test('orders a failed hard drill before easier unseen ones', async () => {
  const services = await createTestServices();
  const hardDrill = getDrills().find(({ difficulty }) => difficulty === 3);
  await submitAnswer(services, hardDrill, hardDrill.source);

  const { drills } = await readPlan(services);

  expect(drills[0].id).toBe(hardDrill.id);
});
