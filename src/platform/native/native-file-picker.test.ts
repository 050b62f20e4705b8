import { getDocumentAsync } from 'expo-document-picker';

import { File, mockFiles } from '../../../test/fakes/mock-expo-file-system';
import { nativeFilePicker } from './native-file-picker';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/fakes/mock-expo-file-system'),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => {
  jest.mocked(getDocumentAsync).mockImplementation(async () => {
    const uri = 'file:///cache/DocumentPicker/generated-name.txt';
    mockFiles.set(uri, '가');
    return { canceled: false, assets: [{ name: '초고.txt', uri, lastModified: 0 }] };
  });
});

test('reports the original name and the size without reading the file', async () => {
  const readBytes = jest.spyOn(File.prototype, 'bytes');

  expect(await nativeFilePicker.pickFile()).toMatchObject({ fileName: '초고.txt', sizeBytes: 3 });
  expect(readBytes).not.toHaveBeenCalled();
});

test('reads undecoded bytes', async () => {
  const file = await nativeFilePicker.pickFile();

  expect(await file?.readBytes()).toEqual(Buffer.from([0xea, 0xb0, 0x80]));
});

test('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePicker.pickFile()).toBeNull();
});

test('deletes the cached copy of the previous file', async () => {
  mockFiles.set('file:///cache/DocumentPicker/previous.txt', '지난 글');

  await nativeFilePicker.pickFile();

  expect([...mockFiles.values()]).toEqual(['가']);
});
