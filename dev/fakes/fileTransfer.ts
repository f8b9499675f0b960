import { toByteArray } from 'base64-js';

import type { FileTransfer, UploadableFile } from '../../src/services/platform/fileTransfer';

export function toUploadableFile(file: File): UploadableFile {
  return {
    name: file.name,
    size: file.size,
    mimeType: file.type,
    appendTo: (form, fieldName) => form.append(fieldName, file),
    release: async () => {},
  };
}

/** Downloads into memory, and stands in for the share sheet with a browser download. */
export function createFakeFileTransfer(): FileTransfer {
  const objectUrls: string[] = [];
  return {
    async downloadFile({ url, headers }) {
      const response = await fetch(url, { headers });
      return {
        status: response.status,
        getHeader: name => response.headers.get(name) ?? undefined,
        readJson: () => response.json(),
        async saveAs() {
          const objectUrl = URL.createObjectURL(await response.blob());
          objectUrls.push(objectUrl);
          return objectUrl;
        },
      };
    },
    async shareFile({ uri, name }) {
      Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    },
    createUploadableFile: async (name, type, base64) =>
      toUploadableFile(new File([new Uint8Array(toByteArray(base64))], name, { type })),
    async removeTemporaryFiles() {
      objectUrls.splice(0).forEach(objectUrl => URL.revokeObjectURL(objectUrl));
    },
  };
}
