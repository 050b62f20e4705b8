import { createSlots, saveSlotTexts } from '../../../test/support/library-fixtures';
import { createStoryLibrary } from '../../../test/support/work-fixtures';
import { createDraft } from '../pieces/create-draft';
import { trashPiece } from '../trash/move-to-trash';
import { exportWork } from './export-work';

test('writes the slots in skeleton order, in NFC, with one blank line between them', async () => {
  const { services, workId, pieceIds } = await createStoryLibrary(['막차']);
  const texts = ['하나\n\n', '\n둘', '셋\r\n넷', '다섯'.normalize('NFD'), '여섯'];
  await saveSlotTexts(services, pieceIds[0], texts);

  await exportWork(services, workId, 'txt');

  expect(services.sharing.sharedFiles).toEqual([
    {
      fileName: '밤의 정류장.txt',
      mimeType: 'text/plain',
      content: '밤의 정류장\n\n\n막차\n\n하나\n\n둘\n\n셋\n넷\n\n다섯\n\n여섯\n',
    },
  ]);
});

test('leaves out drafts and deleted pieces', async () => {
  const { services, workId, pieceIds } = await createStoryLibrary(['분실물', '막차']);
  await createDraft(services, { genre: 'story', workId, slots: createSlots('story', ['첫차']) });
  await trashPiece(services, pieceIds[0]);

  await exportWork(services, workId, 'md');

  expect(services.sharing.sharedFiles[0].content.match(/^## .*/gm)).toEqual(['## 막차']);
});

test('includes text that has not been saved yet', async () => {
  const { services, workId, pieceIds } = await createStoryLibrary(['막차']);
  const session = await services.pieceSessions.acquire(pieceIds[0]);
  session.setSlotText('resolution', '마지막 줄');

  await exportWork(services, workId, 'txt');

  expect(services.sharing.sharedFiles[0].content).toContain('마지막 줄');
});

test('rejects a work that does not exist', async () => {
  const { services } = await createStoryLibrary();

  await expect(exportWork(services, 'missing', 'txt')).rejects.toThrow('workId missing');
});
