import type { Logger } from '../config/logger';

export interface Push {
  noticeId: string;
  token: string;
  title: string;
  body: string;
  path: string;
}

export interface PushSender {
  send(push: Push): Promise<void>;
}

/** No push vendor is chosen, so a push is logged and goes no further. Its token and words stay out of the log. */
export function createLoggingPushSender(log: Logger): PushSender {
  return { send: async ({ noticeId, path }) => log.info({ noticeId, path }, 'push') };
}
