export interface PushSender {
  /** Rejects when the message was not accepted. */
  send: (token: string, title: string, body: string) => Promise<void>;
}
