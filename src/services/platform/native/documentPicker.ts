import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { Images } from 'react-native-nitro-image';

import type { DocumentPicker } from '../documentPicker';

import { type Orientation, parseExifOrientation, UPRIGHT } from './exifOrientation';
import { hasNativeErrorCode } from './nativeError';
import { encodePhoto } from './photoEncoding';
import { getFilePath, removeLocalCopy, toUploadableFile } from './uploadableFile';

/** The base64 length of a file's first 192 KB. The EXIF segment is among the first, and at most 64 KB. */
const METADATA_BASE64_LENGTH = 256 * 1024;

/** iOS applies the EXIF orientation when it draws an image. Android's decoder ignores it. */
async function readUnappliedOrientation(path: string): Promise<Orientation> {
  if (Platform.OS === 'ios') {
    return UPRIGHT;
  }
  const base64: string = await BlobUtil.fs.readFile(path, 'base64');
  return parseExifOrientation(toByteArray(base64.slice(0, METADATA_BASE64_LENGTH)));
}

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
      const path = getFilePath(copy.localUri);
      const image = await Images.loadFromFileAsync(path);
      return await encodePhoto(image, await readUnappliedOrientation(path));
    } finally {
      await removeLocalCopy(copy.localUri);
    }
  },
};
