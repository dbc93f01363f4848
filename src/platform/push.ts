import type {Unsubscribe} from './device';

export interface PushMessage {
  title: string;
  body: string;
  /** The path that a press opens, such as races/<id>. */
  linkPath: string;
}

export interface PushService {
  /** Asks for the notification permission, stores the device token, and resolves with whether it was granted. */
  register(): Promise<boolean>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  showLocal(title: string, body: string, linkPath?: string): Promise<void>;
}
