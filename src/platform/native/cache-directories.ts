import { Directory, Paths } from 'expo-file-system';

export const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file, on both platforms. */
export const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}
