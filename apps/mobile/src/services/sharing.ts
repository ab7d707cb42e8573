export interface SharingService {
  copyText(text: string): void;
  /** Resolves when the share sheet closes, also on cancel. */
  shareText(text: string): Promise<void>;
  /** Downloads `url` and offers the file in the share sheet. Rejects if the download fails. */
  shareDownload(download: {
    url: string;
    headers: Record<string, string>;
    fileName: string;
    mime: string;
  }): Promise<void>;
}
