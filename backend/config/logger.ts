import { pino, type Logger } from 'pino';

export type { Logger };

// Errors from pg, axios and nodemailer carry rows, credentials and recipients in their other fields.
function describeError(error: Error & { code?: string }): object {
  const stack = String(error.stack ?? error).replace(/[^\s<>"(]+@[^\s<>"/]+/g, '[address]');
  return { code: error.code, stack };
}

export function createLogger(level: string): Logger {
  return pino({
    level,
    serializers: { err: describeError },
    hooks: {
      // Given an error and no message, pino would copy the error's own words into the line.
      logMethod(args, method) {
        method.apply(this, args.length > 1 || typeof args[0] === 'string' ? args : [args[0], 'event']);
      },
    },
  });
}
