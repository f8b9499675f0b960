import type { DocumentPicker } from '../../src/services/platform/documentPicker';

import { toUploadableFile } from './fileTransfer';
import { encodePhoto } from './photoEncoding';

function openFileChooser(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Stands in for the system's picker with the browser's file chooser. */
export function createFakeDocumentPicker(): DocumentPicker {
  return {
    async pickFile() {
      const file = await openFileChooser('image/*,.heic,application/pdf');
      return file && toUploadableFile(file);
    },
    async pickPhoto() {
      const file = await openFileChooser('image/*');
      return file && encodePhoto(URL.createObjectURL(file));
    },
  };
}
