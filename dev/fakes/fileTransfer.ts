import type { FileTransfer } from '../../src/services/platform/fileTransfer';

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
    async removeTemporaryFiles() {
      objectUrls.splice(0).forEach(objectUrl => URL.revokeObjectURL(objectUrl));
    },
  };
}
