export interface DeviceService {
  /** A BCP 47 tag, such as `en-GB`. */
  getLocale(): string;
  getTimezone(): string;
  /** An ISO 3166 code, such as `GB`. */
  getRegion(): string | undefined;
  getCurrency(): string | undefined;
  getAppVersion(): string;
  getDeviceName(): Promise<string>;
}

export interface NetworkService {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface HapticsService {
  trigger(kind: 'lift' | 'selection' | 'success'): void;
}
