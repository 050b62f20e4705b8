import type { FilePicker, PickedFile } from '@/platform/file-picker';

export interface FakeFilePicker extends FilePicker {
  /** The result of the next pick. `null` cancels it. */
  nextFile: PickedFile | null;
}

export function createFakeFilePicker(): FakeFilePicker {
  const filePicker: FakeFilePicker = { nextFile: null, pickFile: async () => filePicker.nextFile };
  return filePicker;
}

/** A string `content` is encoded as UTF-8. */
export function createPickedFile(fileName: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
}
