export interface PushMessage {
  title: string;
  body: string;
  /** The `slatebook://` link of the record that the notification is about. */
  link: string;
  /** True when the user tapped the system notification; false when it arrived in the foreground. */
  wasTapped: boolean;
}

export interface PushService {
  register(): Promise<'granted' | 'denied'>;
  /** Returns the unsubscriber. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}
