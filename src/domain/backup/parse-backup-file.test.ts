import backupFixture from '../../../test/fixtures/backup-v1.json';
import { parseBackupFile } from './parse-backup-file';

const encodeText = (text) => new TextEncoder().encode(text);
const BACKUP_TEXT = JSON.stringify(backupFixture);

function parseChangedBackup(changeBackup) {
  const backup = JSON.parse(BACKUP_TEXT);
  changeBackup(backup);
  return parseBackupFile(encodeText(JSON.stringify(backup)));
}

const findFinishedPiece = (backup) => backup.pieces.find((piece) => piece.status === 'finished');

test('accepts a file that an editor saved with a BOM, indentation and CRLF', () => {
  const text = `\uFEFF${JSON.stringify(backupFixture, null, 2).replaceAll('\n', '\r\n')}`;

  expect(parseBackupFile(encodeText(text))).toEqual({ ok: true, backup: backupFixture });
});

test('refuses a file cut at any byte as truncated', () => {
  const bytes = encodeText(BACKUP_TEXT);

  const reasons = new Set(
    Array.from(bytes, (_, length) => parseBackupFile(bytes.subarray(0, length)).reason),
  );

  expect([...reasons]).toEqual(['truncated']);
});

test.each([
  ['plain text', encodeText('오늘의 일기')],
  ['other JSON', encodeText('{"version":1,"notes":[]}')],
  ['JSON null', encodeText('null')],
  ['a PNG file', Uint8Array.of(0x89, 0x50, 0x4e, 0x47)],
])('refuses %s as foreign', (_, bytes) => {
  expect(parseBackupFile(bytes)).toEqual({ ok: false, reason: 'foreign' });
});

test('refuses a newer version', () => {
  expect(parseChangedBackup((backup) => (backup.version = 2))).toEqual({
    ok: false,
    reason: 'newer-version',
  });
});

test.each([
  ['a goal of 21', (backup) => (backup.settings.dailyGoal = 21)],
  ['a missing work', (backup) => (backup.works = [])],
  ['a duplicate piece', (backup) => backup.pieces.push(backup.pieces[0])],
  ['a missing slot', (backup) => backup.pieces[0].slots.pop()],
  [
    'a finished piece with an empty slot',
    (backup) => (findFinishedPiece(backup).slots[0].text = ' '),
  ],
  [
    'a timestamp with an offset',
    (backup) => (backup.pieces[0].updatedAt = '2027-03-10T09:00:00.000+09:00'),
  ],
])('refuses a backup with %s as invalid', (_, changeBackup) => {
  expect(parseChangedBackup(changeBackup)).toEqual({ ok: false, reason: 'invalid' });
});
