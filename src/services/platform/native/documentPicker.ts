import { errorCodes, pick, types } from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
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
    try {
      const content = toByteArray(await BlobUtil.fs.readFile(getFilePath(document.uri), 'base64'));
      // The native decoders take the size and format from `buffer`.
      const image = await Images.loadFromEncodedImageDataAsync({
        buffer: new Uint8Array(content).buffer,
        width: 0,
        height: 0,
        imageFormat: 'jpg',
      });
      return await encodePhoto(image);
    } finally {
      await removeLocalCopy(document.uri);
    }
  },
};
