export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export type PickResult =
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' } | { status: 'denied' };

export interface UploadRequest {
  file: PickedFile;
  url: string;
  method: 'PUT' | 'POST';
  headers?: Record<string, string>;
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

export interface FileService {
  pickVideo(): Promise<PickResult>;
  pickDocument(): Promise<PickResult>;
  /**
   * Streams the file as the raw request body. Resolves with any HTTP response, and rejects on a
   * network failure, a stall or an abort.
   */
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
}
