import { createStoryLibrary, readWorkPieces } from '../../../test/support/work-fixtures';
import { createDraft } from '../pieces/create-draft';
import { trashPiece } from '../trash/move-to-trash';
import { reorderPieces } from './reorder-pieces';

test('keeps an index for an untouched draft that the order does not name', async () => {
  const { services, workId, pieceIds } = await createStoryLibrary(['분실물', '막차']);
  const draftId = await createDraft(services, { genre: 'story', workId });

  await reorderPieces(services, workId, pieceIds.toReversed());

  expect(await readWorkPieces(services, workId)).toMatchObject([
    { title: '막차', orderIndex: 0 },
    { title: '분실물', orderIndex: 1 },
    { id: draftId, orderIndex: 2 },
  ]);
});

test('leaves no gap for a piece that was deleted before the write', async () => {
  const { services, workId, pieceIds } = await createStoryLibrary(['분실물', '우산', '막차']);
  await trashPiece(services, pieceIds[1]);

  await reorderPieces(services, workId, pieceIds.toReversed());

  expect(await readWorkPieces(services, workId)).toMatchObject([
    { title: '막차', orderIndex: 0 },
    { title: '분실물', orderIndex: 1 },
  ]);
});
