import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { v4 as generateId } from 'uuid';

import type { FileTransfer } from '../fileTransfer';
import { toUploadableFile } from './uploadableFile';

const DOWNLOAD_TIMEOUT_MS = 120_000;
const TEMPORARY_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/downloads`;

export const fileTransfer: FileTransfer = {
  async downloadFile({ url, headers, onProgress }) {
    const directory = `${TEMPORARY_DIRECTORY}/${generateId()}`;
    const path = `${directory}/response`;
    await BlobUtil.fs.mkdir(directory);
    const response = await BlobUtil.config({ path, timeout: DOWNLOAD_TIMEOUT_MS })
      .fetch('GET', url, headers)
      .progress((receivedBytes, totalBytes) => {
        if (totalBytes > 0) {
          onProgress(receivedBytes / totalBytes);
        }
      });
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
