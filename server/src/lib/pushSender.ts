export interface PushSender {
  /** Sends one push to every device that userId has registered. */
  send(userId: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}
