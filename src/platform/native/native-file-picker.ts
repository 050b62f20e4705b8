import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../file-picker';
import { deleteCacheDirectory, PICKER_DIRECTORY_NAME } from './cache-directories';

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    // Document providers report unreliable MIME types, so the caller validates the content.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { fileName: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
