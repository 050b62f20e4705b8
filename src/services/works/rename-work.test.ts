import { createWork, readContent, saveSlotTexts } from '../../../test/support/library-fixtures';
import { createTestServices } from '../../../test/support/test-services';
import { createStoryLibrary, readWorks } from '../../../test/support/work-fixtures';
import { renameWork } from './rename-work';

test.each([
  ['renames a poem with its work', 'poem', '함박눈'],
  ['keeps the title of an essay', 'essay', '첫눈'],
] as const)('%s', async (_, genre, expectedTitle) => {
  const services = await createTestServices();
  const { workId, pieceIds } = await createWork(services, genre, '첫눈');

  await renameWork(services, workId, ' 함박눈 ');

  expect((await readContent(services, pieceIds[0])).title).toBe(expectedTitle);
});

test('keeps the new title of a poem work after the poem is edited', async () => {
  const services = await createTestServices();
  const { workId, pieceIds } = await createWork(services, 'poem', '첫눈');
  await renameWork(services, workId, '함박눈');

  await saveSlotTexts(services, pieceIds[0], ['하나', '둘', '셋']);

  expect(await readWorks(services)).toMatchObject([{ title: '함박눈', finishedPieceCount: 1 }]);
});

test('keeps the new title of a poem that had an unsaved edit', async () => {
  const services = await createTestServices();
  const { workId, pieceIds } = await createWork(services, 'poem', '첫눈');
  const session = await services.pieceSessions.acquire(pieceIds[0]);
  session.setSlotText('turn', '발자국');

  await renameWork(services, workId, '함박눈');
  await session.flush();

  expect(await readWorks(services)).toMatchObject([{ title: '함박눈' }]);
});

test('keeps the new title of a poem that is open and is edited afterwards', async () => {
  const services = await createTestServices();
  const { workId, pieceIds } = await createWork(services, 'poem', '첫눈');
  const session = await services.pieceSessions.acquire(pieceIds[0]);
  await renameWork(services, workId, '함박눈');

  session.setSlotText('turn', '발자국');
  await session.flush();

  expect(await readWorks(services)).toMatchObject([{ title: '함박눈' }]);
});

test('rejects a blank title', async () => {
  const { services, workId } = await createStoryLibrary();

  await expect(renameWork(services, workId, '\u200B ')).rejects.toThrow('title must not be blank');
});
