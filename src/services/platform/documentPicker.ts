import type { UploadableFile } from './fileTransfer';

/** Both methods open the system's picker, and return null if the user cancels it. */
export interface DocumentPicker {
  /** Offers images and PDFs. The caller releases the file when it has finished with it. */
  pickFile(): Promise<UploadableFile | null>;
  /** Offers images, and returns a downscaled JPEG in base64. Rejects if the file is not an image. */
  pickPhoto(): Promise<string | null>;
}
