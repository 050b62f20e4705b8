import { getDailyLog } from '@/storage/daily-log-repository';
import { findRevision, listRevisions } from '@/storage/revision-repository';

import { createSlots, readContent, saveSlotTexts } from '../../../test/support/library-fixtures';
import { createTestServices } from '../../../test/support/test-services';
import { createDraft } from '../pieces/create-draft';
import { trashPiece } from '../trash/move-to-trash';
import { restoreContent } from './restore-content';

const createContent = (text) => ({ title: '', slots: createSlots('free', [text]) });
const OLD_TEXT = '예전에 쓴 문장이다.';
const OLD_CONTENT = createContent(OLD_TEXT);

async function createPiece(text = '지금 문장이다.') {
  const services = await createTestServices();
  const pieceId = await createDraft(services, { genre: 'free', ...createContent(text) });
  const readLatestRevision = () =>
    services.database.read(async (connection) => {
      const [summary] = await listRevisions(connection, pieceId);
      return summary && findRevision(connection, summary.id);
    });
  return { services, pieceId, readLatestRevision };
}

test('replaces the text in the database and in the open session', async () => {
  const { services, pieceId } = await createPiece();
  const session = await services.pieceSessions.acquire(pieceId);

  await restoreContent(services, pieceId, OLD_CONTENT);

  expect(await readContent(services, pieceId)).toEqual(OLD_CONTENT);
  expect(session.store.getState().content).toEqual(OLD_CONTENT);
});

test.each([
  ['unsaved text', '아직 저장하지 않은 문장이다.'],
  ['an empty piece', ''],
])('keeps %s as a revision', async (_, text) => {
  const { services, pieceId, readLatestRevision } = await createPiece();
  (await services.pieceSessions.acquire(pieceId)).setSlotText('body', text);

  await restoreContent(services, pieceId, OLD_CONTENT);

  expect(await readLatestRevision()).toMatchObject({
    reason: 'revision-restore',
    content: createContent(text),
  });
});

test('keeps text that is typed during the restore as a revision', async () => {
  const { services, pieceId, readLatestRevision } = await createPiece();
  const session = await services.pieceSessions.acquire(pieceId);
  const unsubscribe = services.database.subscribeToWrites(() => {
    unsubscribe();
    session.setSlotText('body', '그사이에 쓴 문장이다.');
  });

  await restoreContent(services, pieceId, OLD_CONTENT);

  expect((await readLatestRevision()).content).toEqual(createContent('그사이에 쓴 문장이다.'));
  expect(await readContent(services, pieceId)).toEqual(OLD_CONTENT);
});

test('adds no revision when the content is already current', async () => {
  const { services, pieceId, readLatestRevision } = await createPiece(OLD_TEXT);

  await restoreContent(services, pieceId, OLD_CONTENT);

  expect(await readLatestRevision()).toBeUndefined();
});

test('credits only the sentence that is typed after a restore', async () => {
  const { services, pieceId } = await createPiece();
  await saveSlotTexts(services, pieceId, ['']);
  await restoreContent(services, pieceId, OLD_CONTENT);

  await saveSlotTexts(services, pieceId, [`${OLD_TEXT} 새로 쓴 문장이다.`]);

  const log = await services.database.read((connection) => getDailyLog(connection, '2027-03-10'));
  expect(log.sentencesWritten).toBe(1);
});

test('changes nothing when the write fails', async () => {
  const { services, pieceId } = await createPiece('그대로');
  const session = await services.pieceSessions.acquire(pieceId);
  services.disk.state = 'full';

  await expect(restoreContent(services, pieceId, OLD_CONTENT)).rejects.toThrow('disk is full');

  expect(await readContent(services, pieceId)).toEqual(createContent('그대로'));
  expect(session.store.getState().content).toEqual(createContent('그대로'));
});

test('rejects for a piece in the trash', async () => {
  const { services, pieceId } = await createPiece();
  await trashPiece(services, pieceId);

  await expect(restoreContent(services, pieceId, OLD_CONTENT)).rejects.toThrow('trash');
});
