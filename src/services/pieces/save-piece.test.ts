import { findPiece } from '@/storage/piece-repository';
import { listRevisions } from '@/storage/revision-repository';
import { listWorks } from '@/storage/work-repository';

import {
  createCompleteDraft,
  createWork,
  readSlotTexts,
  saveSlotTexts,
} from '../../../test/support/library-fixtures';
import { createTestServices, restartServices } from '../../../test/support/test-services';
import { createDraft } from './create-draft';

const readPiece = ({ database }, pieceId) =>
  database.read((connection) => findPiece(connection, pieceId));

test('stores a manuscript as typed', async () => {
  const services = await createTestServices();
  const pieceId = await createDraft(services, { genre: 'free' });
  const text = `  ${'한글'.normalize('NFD')}\r\n\u00A0'); DROP TABLE pieces; -- 👩‍👧\n\n`;

  await saveSlotTexts(services, pieceId, [text]);

  expect(await readSlotTexts(services, pieceId)).toEqual([text]);
});

test.each([
  [9, []],
  [10, ['pause']],
  [-60, ['pause']],
])(
  '%i minutes after the previous save, records the revisions %j',
  async (minutes, expectedReasons) => {
    const services = await createTestServices();
    const pieceId = await createDraft(services, { genre: 'free' });
    await saveSlotTexts(services, pieceId, ['처음 쓴 글']);
    services.clock.addTime({ minutes });

    await saveSlotTexts(services, pieceId, ['고친 글']);

    const revisions = await services.database.read((connection) =>
      listRevisions(connection, pieceId),
    );
    expect(revisions.map((revision) => revision.reason)).toEqual(expectedReasons);
  },
);

test('keeps a piece finished when an emptied slot is refilled before leaving', async () => {
  const services = await createTestServices();
  const [pieceId] = (await createWork(services, 'free', '메모')).pieceIds;
  await saveSlotTexts(services, pieceId, ['']);

  await saveSlotTexts(services, pieceId, ['다시 쓴 글']);

  expect((await readPiece(services, pieceId)).status).toBe('finished');
});

test('returns a finished piece that is left with an empty slot to draft, at the same index', async () => {
  const services = await createTestServices();
  const { workId, pieceIds } = await createWork(services, 'story', '장편', ['가', '나', '다']);
  const session = await services.pieceSessions.acquire(pieceIds[1]);
  session.setSlotText('climax', '');

  await services.pieceSessions.release(session);

  expect(await readPiece(services, pieceIds[1])).toMatchObject({
    status: 'draft',
    finishedAt: null,
    workId,
    orderIndex: 1,
  });
});

test('renames the work of a poem with the poem', async () => {
  const services = await createTestServices();
  const { pieceIds } = await createWork(services, 'poem', '첫눈');
  const session = await services.pieceSessions.acquire(pieceIds[0]);
  session.setTitle('함박눈');

  await session.flush();

  expect(await services.database.read(listWorks)).toMatchObject([{ title: '함박눈' }]);
});

test('gives two screens that open a piece at once the same session', async () => {
  const services = await createTestServices();
  const pieceId = await createDraft(services, { genre: 'free' });

  const sessions = await Promise.all([
    services.pieceSessions.acquire(pieceId),
    services.pieceSessions.acquire(pieceId),
  ]);

  expect(sessions[0]).toBe(sessions[1]);
});

test('discards at launch a draft that never held text', async () => {
  const services = await createTestServices();
  const pieceId = await createDraft(services, { genre: 'essay' });

  expect(await readPiece(await restartServices(services), pieceId)).toBeNull();
});

test('keeps a draft whose text was deleted', async () => {
  const services = await createTestServices();
  const pieceId = await createDraft(services, { genre: 'free' });
  const session = await services.pieceSessions.acquire(pieceId);
  session.setSlotText('body', '붙여 넣은 문장이다. '.repeat(100));
  session.setSlotText('body', '');

  expect(await services.pieceSessions.release(session)).toBe('unchanged');
});

test('keeps the imported text as a revision before its first edit', async () => {
  const services = await createTestServices();
  const pieceId = await createCompleteDraft(services, 'free', '메모');

  await saveSlotTexts(services, pieceId, ['고친 글']);

  const revisions = await services.database.read((connection) =>
    listRevisions(connection, pieceId),
  );
  expect(revisions).toMatchObject([{ reason: 'pause', characterCount: '메모 문장 1이다.'.length }]);
});
