import BlobUtil from 'react-native-blob-util';

import type { LocalFile, UploadableFile } from '../fileTransfer';

const FILE_SCHEME = 'file://';

export function getFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

/** A `file:` URI is the app's own copy. A `content:` URI is the user's original, which stays. */
export async function removeLocalCopy(uri: string): Promise<void> {
  if (uri.startsWith(FILE_SCHEME)) {
    await BlobUtil.fs.unlink(getFilePath(uri));
  }
}

export function toUploadableFile(file: LocalFile, size: number | null): UploadableFile {
  const { uri, name, mimeType } = file;
  return {
    name,
    size,
    mimeType,
    appendTo: (form, fieldName) => form.append(fieldName, { uri, name, type: mimeType }),
    release: () => removeLocalCopy(uri),
  };
}
