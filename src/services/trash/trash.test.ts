import { findActivePiece, listDrafts, listWorkPieces } from '@/storage/piece-repository';
import { listTrashItems } from '@/storage/trash-repository';
import { listWorks } from '@/storage/work-repository';

import {
  createCompleteDraft,
  createWork,
  saveSlotTexts,
} from '../../../test/support/library-fixtures';
import { createTestServices, restartServices } from '../../../test/support/test-services';
import { trashPiece, trashWork } from './move-to-trash';
import { purgeTrashItems } from './purge-trash';
import { restorePiece, restoreWork } from './restore-from-trash';

async function createNovel(pieceTitles = ['가', '나', '다']) {
  const services = await createTestServices();
  const { workId, pieceIds } = await createWork(services, 'story', '장편', pieceTitles);
  async function readContents() {
    const pieces = await services.database.read((connection) => listWorkPieces(connection, workId));
    return pieces.map(({ orderIndex, title, status }) => `${orderIndex} ${title} ${status}`);
  }
  return { services, workId, pieceIds, readContents };
}

test('renumbers the pieces after a trashed one', async () => {
  const { services, pieceIds, readContents } = await createNovel();

  await trashPiece(services, pieceIds[1]);

  expect(await readContents()).toEqual(['0 가 finished', '1 다 finished']);
});

test('restores a piece at its former index', async () => {
  const { services, pieceIds, readContents } = await createNovel();
  await trashPiece(services, pieceIds[1]);

  await restorePiece(services, pieceIds[1]);

  expect(await readContents()).toEqual(['0 가 finished', '1 나 finished', '2 다 finished']);
});

test('deletes a work with its last piece', async () => {
  const { services, pieceIds } = await createNovel(['가']);

  await trashPiece(services, pieceIds[0]);

  expect(await services.database.read(listWorks)).toEqual([]);
});

test('restores a trashed work together with a piece that was trashed before it', async () => {
  const { services, workId, pieceIds } = await createNovel();
  await trashPiece(services, pieceIds[0]);
  await trashWork(services, workId, 'delete-pieces');

  await restorePiece(services, pieceIds[0]);

  expect(await services.database.read(listWorks)).toMatchObject([
    { id: workId, finishedPieceCount: 3 },
  ]);
});

test('restores a piece as a draft when its work was purged', async () => {
  const { services, workId, pieceIds } = await createNovel();
  await trashPiece(services, pieceIds[0]);
  await trashWork(services, workId, 'delete-pieces');
  const trashItems = await services.database.read(listTrashItems);
  await purgeTrashItems(
    services,
    trashItems.filter((item) => item.kind === 'work'),
  );

  await restorePiece(services, pieceIds[0]);

  const piece = await services.database.read((connection) =>
    findActivePiece(connection, pieceIds[0]),
  );
  expect(piece).toMatchObject({ status: 'draft', workId: null, finishedAt: null });
});

test('returns the pieces of a deleted work to drafts on request', async () => {
  const { services, workId } = await createNovel();

  await trashWork(services, workId, 'return-to-drafts');

  expect(await services.database.read(listDrafts)).toHaveLength(3);
});

test('reattaches returned drafts with their work, finished unless a slot was emptied', async () => {
  const { services, workId, pieceIds, readContents } = await createNovel();
  await trashWork(services, workId, 'return-to-drafts');
  await saveSlotTexts(services, pieceIds[1], ['한 칸만 남았다.']);

  await restoreWork(services, workId);

  expect(await readContents()).toEqual(['0 가 finished', '1 나 draft', '2 다 finished']);
});

test.each([
  [{ days: 29, hours: 23 }, 1],
  [{ days: 30, minutes: 1 }, 0],
])('after %j, a launch leaves %i item in the trash', async (elapsedTime, expectedCount) => {
  const services = await createTestServices();
  await trashPiece(services, await createCompleteDraft(services, 'free', '메모'));
  services.clock.addTime(elapsedTime);

  const { database } = await restartServices(services);

  expect(await database.read(listTrashItems)).toHaveLength(expectedCount);
});

test('leaves no text of a purged work in the database file', async () => {
  const { services, workId } = await createNovel(['비밀 이야기']);
  await trashWork(services, workId, 'delete-pieces');

  await purgeTrashItems(services, await services.database.read(listTrashItems));

  expect(Buffer.from(services.driver.exportFile()).includes('비밀 이야기')).toBe(false);
});

test('omits a work from the trash while all its returned drafts are in the trash', async () => {
  const { services, workId, pieceIds } = await createNovel(['가']);
  await trashWork(services, workId, 'return-to-drafts');

  await trashPiece(services, pieceIds[0]);

  expect(await services.database.read(listTrashItems)).toMatchObject([{ kind: 'piece' }]);
});
