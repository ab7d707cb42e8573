export interface LinkService {
  /** The link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): () => void;
  /** Rejects when no app handles `url`, such as `tel:` on a tablet. */
  openUrl(url: string): Promise<void>;
  openSmsComposer(phone: string, body: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
