export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface UploadableFile {
  name: string;
  /** In bytes, or null if the file's provider does not report it. */
  size: number | null;
  mimeType: string;
  appendTo(form: FormData, fieldName: string): void;
  /** Deletes the app's temporary copy, if there is one. */
  release(): Promise<void>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  onProgress(fraction: number): void;
}

interface DownloadResponse {
  status: number;
  getHeader(lowercaseName: string): string | undefined;
  readJson(): Promise<unknown>;
  /** Gives the temporary file its name, and returns its URI. */
  saveAs(fileName: string): Promise<string>;
}

export interface FileTransfer {
  downloadFile(request: DownloadRequest): Promise<DownloadResponse>;
  /** Opens the share sheet. Dismissing it is not an error. */
  shareFile(file: LocalFile): Promise<void>;
  createUploadableFile(name: string, mimeType: string, base64: string): Promise<UploadableFile>;
  removeTemporaryFiles(): Promise<void>;
}
