import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';
import {
  deleteCacheDirectory,
  EXPORT_DIRECTORY_NAME,
  PICKER_DIRECTORY_NAME,
} from './cache-directories';
import { getErrorCode } from './get-error-code';

/** The Android code, then the iOS code. */
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLED_CODES.includes(getErrorCode(error))) return null;
    throw error;
  }
}

/** Returns `fileName`, numbered as in `name (2).txt` when `directory` already contains it. */
function findUnusedName(directory: Directory, fileName: string): string {
  const toKey = (name: string): string => name.normalize('NFC').toLowerCase();
  const usedKeys = new Set(directory.list().map(({ name }) => toKey(name)));
  let candidate = fileName;
  for (let copyNumber = 2; usedKeys.has(toKey(candidate)); copyNumber += 1) {
    candidate = fileName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
  }
  return candidate;
}

export const nativeSharing: Sharing = {
  async shareFile({ fileName, mimeType, content }) {
    // A receiver can still be reading after the sheet closes, so a file stays until the next export.
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
  async saveFile({ fileName, mimeType, content }) {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';
    // `createFile` never overwrites: on a name conflict Android renames and iOS throws.
    const file = directory.createFile(findUnusedName(directory, fileName), mimeType);
    try {
      file.write(content);
    } catch (error) {
      // A truncated file would look like a complete backup.
      file.delete();
      throw error;
    }
    return 'saved';
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async deleteCachedFiles() {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
};
