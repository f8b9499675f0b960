import BlobUtil from 'react-native-blob-util';

import type { LocalFile, UploadableFile } from '../fileTransfer';

const FILE_SCHEME = 'file://';

/** Returns the path of a `file:` URI. Blob-util takes Android's `content:` URIs as they are. */
export function getFilePath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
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
