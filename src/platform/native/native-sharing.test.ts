import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { Directory, File, mockFiles } from '../../../test/fakes/mock-expo-file-system';
import { nativeSharing } from './native-sharing';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/fakes/mock-expo-file-system'),
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TEXT_FILE = { fileName: '봄.txt', mimeType: 'text/plain', content: '첫 문장' };

function simulateFullDisk() {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left');
  });
}

beforeEach(() => {
  mockFiles.clear();
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('passes the URI and the MIME type to the share sheet', async () => {
  await nativeSharing.shareFile(TEXT_FILE);

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/exports/봄.txt',
    expect.objectContaining({ mimeType: 'text/plain' }),
  );
});

test('keeps only the latest export after the share sheet closes', async () => {
  await nativeSharing.shareFile({ ...TEXT_FILE, fileName: '겨울.txt' });

  await nativeSharing.shareFile(TEXT_FILE);

  expect([...mockFiles]).toEqual([['file:///cache/exports/봄.txt', '첫 문장']]);
});

test('rejects without opening the share sheet when the write fails', async () => {
  simulateFullDisk();

  await expect(nativeSharing.shareFile(TEXT_FILE)).rejects.toThrow('No space left');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('saves to the picked directory', async () => {
  expect(await nativeSharing.saveFile(TEXT_FILE)).toBe('saved');
  expect([...mockFiles]).toEqual([['file:///picked/봄.txt', '첫 문장']]);
});

test('numbers the name instead of overwriting, whatever the case or normalisation', async () => {
  mockFiles
    .set('file:///picked/봄.txt'.normalize('NFD'), '하나')
    .set('file:///picked/봄 (2).TXT', '둘');
  const existingFiles = [...mockFiles];

  await nativeSharing.saveFile(TEXT_FILE);

  expect([...mockFiles]).toEqual([...existingFiles, ['file:///picked/봄 (3).txt', '첫 문장']]);
});

test('leaves no partial file when a save fails', async () => {
  simulateFullDisk();

  await expect(nativeSharing.saveFile(TEXT_FILE)).rejects.toThrow('No space left');
  expect(mockFiles.size).toBe(0);
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'maps %s to cancelled',
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });

    expect(await nativeSharing.saveFile(TEXT_FILE)).toBe('cancelled');
  },
);

test('rejects for any other picker error', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No activity'));

  await expect(nativeSharing.saveFile(TEXT_FILE)).rejects.toThrow('No activity');
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await nativeSharing.shareText('첫 문장');

  expect(share).toHaveBeenCalledWith({ message: '첫 문장' });
});

test('deletes exported and picked files from the cache, and no saved file', async () => {
  await nativeSharing.shareFile(TEXT_FILE);
  await nativeSharing.saveFile(TEXT_FILE);
  mockFiles.set('file:///cache/DocumentPicker/1.txt', '초고');

  await nativeSharing.deleteCachedFiles();

  expect([...mockFiles.keys()]).toEqual(['file:///picked/봄.txt']);
});
