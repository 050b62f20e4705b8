import { createSlots, createWork } from '../../../test/support/library-fixtures';
import { passDrills, readGrowth } from '../../../test/support/progress-fixtures';
import { createTestServices } from '../../../test/support/test-services';
import { createDraft } from '../pieces/create-draft';
import { trashPiece } from '../trash/move-to-trash';

test('adds finished pieces and passed drills into the points', async () => {
  const services = await createTestServices();
  await createWork(services, 'story', '밤의 정류장', ['분실물', '막차']);
  await passDrills(services, 3);

  expect(await readGrowth(services)).toMatchObject({
    finishedPieceCount: 2,
    passedDrillCount: 3,
    pointCount: 5,
  });
});

test('counts a draft toward characters and not toward finished pieces', async () => {
  const services = await createTestServices();
  await createDraft(services, { genre: 'free', slots: createSlots('free', ['비가 왔다.']) });

  expect(await readGrowth(services)).toMatchObject({ finishedPieceCount: 0, characterCount: 6 });
});

test('excludes a piece in the trash', async () => {
  const services = await createTestServices();
  const { pieceIds } = await createWork(services, 'poem', '빈 의자');

  await trashPiece(services, pieceIds[0]);

  expect(await readGrowth(services)).toMatchObject({ finishedPieceCount: 0, characterCount: 0 });
});
