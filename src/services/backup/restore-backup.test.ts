import { getDrills } from '@/catalog/drills';
import { getDailyLog } from '@/storage/daily-log-repository';
import { findActivePiece, listWorkPieces } from '@/storage/piece-repository';
import { findRevision, listRevisions } from '@/storage/revision-repository';
import { getSettings } from '@/storage/settings-repository';

import {
  createBackupText,
  dumpTables,
  restoreBackupText,
} from '../../../test/support/backup-fixtures';
import {
  createCompleteDraft,
  createWork,
  readContent,
  readSlotTexts,
  saveSlotTexts,
} from '../../../test/support/library-fixtures';
import { createTestServices, restartServices } from '../../../test/support/test-services';
import { submitAnswer } from '../drills/submit-answer';
import { changeSettings } from '../settings/change-settings';
import { trashPiece, trashWork } from '../trash/move-to-trash';
import { finishPiece } from '../works/finish-piece';
import { reorderPieces } from '../works/reorder-pieces';

function readLatestRevision({ database }, pieceId) {
  return database.read(async (connection) => {
    const [summary] = await listRevisions(connection, pieceId);
    return findRevision(connection, summary.id);
  });
}

async function readPieceTitles({ database }, workId) {
  const pieces = await database.read((connection) => listWorkPieces(connection, workId));
  return pieces.map((piece) => piece.title);
}

/** Returns two phones that hold the same piece, with the newer text on the second. */
async function createDivergedPhones() {
  const olderPhone = await createTestServices();
  const pieceId = await createCompleteDraft(olderPhone, 'free', '일기');
  const newerPhone = await restartServices(olderPhone);
  await saveSlotTexts(olderPhone, pieceId, ['먼저 쓴 글이다.']);
  newerPhone.clock.addTime({ minutes: 1 });
  await saveSlotTexts(newerPhone, pieceId, ['나중에 쓴 글이다.']);
  return { olderPhone, newerPhone, pieceId };
}

test('restores 30 chapters of 5,000 characters into an empty database unchanged', async () => {
  const oldPhone = await createTestServices();
  const titles = Array.from({ length: 30 }, (_, index) => `${index + 1}장`);
  const { pieceIds } = await createWork(oldPhone, 'story', '장편', titles);
  for (const pieceId of pieceIds) {
    const slotText = `${pieceId} "한글"\r\n😀 `.normalize('NFD').padEnd(1000, '비가 왔다. ');
    await saveSlotTexts(oldPhone, pieceId, Array(5).fill(slotText));
  }
  await submitAnswer(oldPhone, getDrills()[0], getDrills()[0].modelAnswer);
  await changeSettings(oldPhone, { dailyGoal: 7, theme: 'dark' });
  const newPhone = await createTestServices();

  await restoreBackupText(newPhone, await createBackupText(oldPhone));

  const omittedTables = { revisions: [], sentence_baselines: [], sqlite_sequence: [] };
  expect(await dumpTables(newPhone)).toEqual({ ...(await dumpTables(oldPhone)), ...omittedTables });
});

test.each(['"인용"\\\n\t😀', '[1, 2]', '123', 'null'])(
  'restores the JSON-like text %j unchanged',
  async (text) => {
    const oldPhone = await createTestServices();
    const pieceId = await createCompleteDraft(oldPhone, 'free', '일기');
    await saveSlotTexts(oldPhone, pieceId, [text]);
    const newPhone = await createTestServices();

    await restoreBackupText(newPhone, await createBackupText(oldPhone));

    expect(await readSlotTexts(newPhone, pieceId)).toEqual([text]);
  },
);

test('does not restore adFree', async () => {
  const oldPhone = await createTestServices();
  await changeSettings(oldPhone, { adFree: true });
  const backupText = (await createBackupText(oldPhone)).replace(
    '"dailyGoal"',
    '"adFree":true,"dailyGoal"',
  );
  const newPhone = await createTestServices();

  await restoreBackupText(newPhone, backupText);

  expect((await newPhone.database.read(getSettings)).adFree).toBe(false);
});

test('leaves the trash out of a backup', async () => {
  const services = await createTestServices();
  await trashPiece(services, await createCompleteDraft(services, 'free', '지운 글'));

  expect(await createBackupText(services)).not.toContain('지운 글');
});

test.each([
  ['backup', 'newerPhone', 'olderPhone'],
  ['device', 'olderPhone', 'newerPhone'],
])(
  'keeps the newer text of the %s, and the older text as a revision',
  async (_, source, target) => {
    const phones = await createDivergedPhones();

    await restoreBackupText(phones[target], await createBackupText(phones[source]));

    expect(await readSlotTexts(phones[target], phones.pieceId)).toEqual(['나중에 쓴 글이다.']);
    expect(await readLatestRevision(phones[target], phones.pieceId)).toMatchObject({
      reason: 'backup-restore',
      content: { slots: [{ text: '먼저 쓴 글이다.' }] },
    });
  },
);

test.each([
  ['newerPhone', 'olderPhone'],
  ['olderPhone', 'newerPhone'],
])('changes nothing when a backup of %s is restored twice on %s', async (source, target) => {
  const phones = await createDivergedPhones();
  const backupText = await createBackupText(phones[source]);
  await restoreBackupText(phones[target], backupText);
  const expectedTables = await dumpTables(phones[target]);

  await restoreBackupText(phones[target], backupText);

  expect(await dumpTables(phones[target])).toEqual(expectedTables);
});

test('gives no daily credit for restored text', async () => {
  const { olderPhone, newerPhone, pieceId } = await createDivergedPhones();
  await restoreBackupText(olderPhone, await createBackupText(newerPhone));

  await saveSlotTexts(olderPhone, pieceId, ['나중에 쓴 글이다. ']);

  const log = await olderPhone.database.read((connection) => getDailyLog(connection, '2027-03-10'));
  expect(log.sentencesWritten).toBe(1);
});

test('finishes a draft that was finished on the other phone', async () => {
  const oldPhone = await createTestServices();
  const pieceId = await createCompleteDraft(oldPhone, 'essay', '봄');
  const newPhone = await restartServices(oldPhone);
  const workId = await finishPiece(oldPhone, pieceId);

  await restoreBackupText(newPhone, await createBackupText(oldPhone));

  const piece = await newPhone.database.read((connection) => findActivePiece(connection, pieceId));
  expect(piece).toMatchObject({ status: 'finished', workId });
});

test('takes the order of a work that was changed later on the other phone', async () => {
  const oldPhone = await createTestServices();
  const { workId, pieceIds } = await createWork(oldPhone, 'story', '장편', ['가', '나', '다']);
  const newPhone = await restartServices(oldPhone);
  oldPhone.clock.addTime({ minutes: 1 });
  await reorderPieces(oldPhone, workId, pieceIds.toReversed());

  await restoreBackupText(newPhone, await createBackupText(oldPhone));

  expect(await readPieceTitles(newPhone, workId)).toEqual(['다', '나', '가']);
});

test('keeps a chapter that was added after the backup', async () => {
  const services = await createTestServices();
  const { workId } = await createWork(services, 'story', '장편', ['가']);
  const backupText = await createBackupText(services);
  await finishPiece(services, await createCompleteDraft(services, 'story', '나'), {
    kind: 'existing',
    workId,
  });

  await restoreBackupText(services, backupText);

  expect(await readPieceTitles(services, workId)).toEqual(['가', '나']);
});

test.each(['delete-pieces', 'return-to-drafts'])(
  'restores a work deleted with %s',
  async (mode) => {
    const services = await createTestServices();
    const { workId } = await createWork(services, 'story', '장편', ['가', '나']);
    const backupText = await createBackupText(services);
    await trashWork(services, workId, mode);

    await restoreBackupText(services, backupText);

    expect(await readPieceTitles(services, workId)).toEqual(['가', '나']);
  },
);

test('changes nothing when the disk fills during a restore', async () => {
  const oldPhone = await createTestServices();
  const { pieceIds } = await createWork(oldPhone, 'free', '메모', ['가', '나']);
  await saveSlotTexts(oldPhone, pieceIds[1], ['가'.repeat(50_000)]);
  const newPhone = await createTestServices();
  const expectedTables = await dumpTables(newPhone);
  await newPhone.driver.executeStatement('PRAGMA max_page_count = 1');

  await expect(restoreBackupText(newPhone, await createBackupText(oldPhone))).rejects.toThrow();

  expect(await dumpTables(newPhone)).toEqual(expectedTables);
});

test('keeps restored text when the piece was open during the restore and is edited afterwards', async () => {
  const { olderPhone, newerPhone, pieceId } = await createDivergedPhones();
  const session = await olderPhone.pieceSessions.acquire(pieceId);
  await restoreBackupText(olderPhone, await createBackupText(newerPhone));

  session.setTitle('새 제목');
  await session.flush();

  expect(await readSlotTexts(olderPhone, pieceId)).toEqual(['나중에 쓴 글이다.']);
});

test.each([
  ['NUL', '\0'],
  ['a lone surrogate', '\uD83D'],
])('restores the text on both sides of %s', async (_, character) => {
  const oldPhone = await createTestServices();
  const pieceId = await createCompleteDraft(oldPhone, 'free', `앞${character}뒤`);
  const newPhone = await createTestServices();

  await restoreBackupText(newPhone, await createBackupText(oldPhone));

  const expectedText = expect.stringMatching(/^앞.+뒤/);
  expect(await readContent(newPhone, pieceId)).toMatchObject({
    title: expectedText,
    slots: [{ text: expectedText }],
  });
});
