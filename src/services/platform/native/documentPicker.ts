import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Images } from 'react-native-nitro-image';

import type { DocumentPicker } from '../documentPicker';

import { hasNativeErrorCode } from './nativeError';
import { encodePhoto } from './photoEncoding';
import { getFilePath, removeLocalCopy, toUploadableFile } from './uploadableFile';

async function pickDocument(...type: string[]) {
  try {
    const [document] = await pick({ type });
    return document;
  } catch (error) {
    if (hasNativeErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return null;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickFile() {
    const document = await pickDocument(types.images, types.pdf);
    if (document === null) {
      return null;
    }
    const { uri, name, type, size } = document;
    return toUploadableFile(
      { uri, name: name ?? 'File', mimeType: type ?? 'application/octet-stream' },
      size,
    );
  },

  async pickPhoto() {
    const document = await pickDocument(types.images);
    if (document === null) {
      return null;
    }
    // Only Android's content resolver can read a picked `content:` URI, and the decoder needs a path.
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: 'photo.jpg' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    try {
      return await encodePhoto(await Images.loadFromFileAsync(getFilePath(copy.localUri)));
    } finally {
      await removeLocalCopy(copy.localUri);
    }
  },
};
