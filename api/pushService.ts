import { editUser } from './account';

export interface PushMessage {
  title: string;
  body: string;
  /** Where in the app it leads. */
  path: string;
}

/** What a push vendor's adapter must provide. */
export interface PushService {
  /** Tells the backend where this device's pushes go. */
  register(token: string): Promise<void>;
  /** Gives the way to stop listening. */
  onReceive(handler: (message: PushMessage) => void): () => void;
}

const handlers = new Set<(message: PushMessage) => void>();

/** No vendor is chosen, so nothing arrives unless `fire` is called, as tests do. */
export const pushService: PushService & { fire(message: PushMessage): void } = {
  async register(pushToken) {
    await editUser({ pushToken });
  },
  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  fire(message) {
    // eslint-disable-next-line no-console -- The log is this version's only display.
    console.info('Push received for', message.path);
    for (const handler of handlers) handler(message);
  },
};
