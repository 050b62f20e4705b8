import type { Sharing, TextFile } from '@/platform/sharing';

import type { FakeDisk } from './fake-disk';

export interface FakeSharing extends Sharing {
  /** The files given to the share sheet that are still in the cache. */
  sharedFiles: TextFile[];
  savedFiles: TextFile[];
  sharedTexts: string[];
  cancelsDirectoryPicker: boolean;
}

/** `onFileWritten` receives each shared or saved file. */
export function createFakeSharing(
  disk: FakeDisk,
  onFileWritten?: (file: TextFile) => void,
): FakeSharing {
  function writeFile(file: TextFile, destination: TextFile[]): void {
    if (disk.state === 'full') throw new Error(`No space left to write ${file.fileName}`);
    destination.push(file);
    onFileWritten?.(file);
  }

  const sharing: FakeSharing = {
    sharedFiles: [],
    savedFiles: [],
    sharedTexts: [],
    cancelsDirectoryPicker: false,
    shareFile: async (file) => writeFile(file, sharing.sharedFiles),
    async saveFile(file) {
      if (sharing.cancelsDirectoryPicker) return 'cancelled';
      writeFile(file, sharing.savedFiles);
      return 'saved';
    },
    async shareText(text) {
      sharing.sharedTexts.push(text);
    },
    async deleteCachedFiles() {
      sharing.sharedFiles = [];
    },
  };
  return sharing;
}
