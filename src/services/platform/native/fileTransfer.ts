import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { v4 as generateId } from 'uuid';

import type { DownloadRequest, FileTransfer } from '../fileTransfer';

import { toUploadableFile } from './uploadableFile';

const IDLE_TIMEOUT_MS = 120_000;
const TEMPORARY_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/downloads`;

async function fetchToFile({ url, headers, onProgress }: DownloadRequest, path: string) {
  const task = BlobUtil.config({ path, timeout: IDLE_TIMEOUT_MS }).fetch('GET', url, headers);
  // On Android, `timeout` covers only connecting, so a stalled response would never settle.
  const startIdleTimer = () => setTimeout(() => task.cancel(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  try {
    return await task.progress((receivedBytes, totalBytes) => {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      if (totalBytes > 0) {
        onProgress(receivedBytes / totalBytes);
      }
    });
  } finally {
    clearTimeout(idleTimer);
  }
}

export const fileTransfer: FileTransfer = {
  async downloadFile(request) {
    const directory = `${TEMPORARY_DIRECTORY}/${generateId()}`;
    const path = `${directory}/response`;
    await BlobUtil.fs.mkdir(directory);
    const response = await fetchToFile(request, path);
    const responseHeaders = Object.entries<string>(response.info().headers);
    return {
      status: response.info().status,
      getHeader: lowercaseName =>
        responseHeaders.find(([name]) => name.toLowerCase() === lowercaseName)?.[1],
      readJson: async () => response.json(),
      async saveAs(fileName) {
        await BlobUtil.fs.mv(path, `${directory}/${fileName}`);
        return `file://${directory}/${encodeURIComponent(fileName)}`;
      },
    };
  },

  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },

  async createUploadableFile(name, mimeType, base64) {
    // React Native builds a multipart body only from files.
    const directory = `${TEMPORARY_DIRECTORY}/${generateId()}`;
    await BlobUtil.fs.mkdir(directory);
    await BlobUtil.fs.writeFile(`${directory}/upload`, base64, 'base64');
    return toUploadableFile({ uri: `file://${directory}/upload`, name, mimeType }, null);
  },

  async removeTemporaryFiles() {
    if (await BlobUtil.fs.exists(TEMPORARY_DIRECTORY)) {
      await BlobUtil.fs.unlink(TEMPORARY_DIRECTORY);
    }
  },
};
