import type { RefusalBody } from '@goodround/contract';
import type { ErrorRequestHandler } from 'express';
import { conflict, invalid, noSuchAddress, Refusal } from '../config/refusal';
import { contextOf } from './guards';

export const MAX_BODY_KB = 256;

const FOREIGN_KEY_VIOLATION = '23503';

// Socket failures, and PostgreSQL's classes for a lost connection, no resources and a server going down.
const DATABASE_DOWN_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08|53|57P)/;
// pg gives these no code.
const DATABASE_DOWN_MESSAGE =
  /^(Connection terminated|timeout exceeded|Client has encountered a connection error)/;

type Thrown = Error & { status?: number; type?: string; code?: string };

function refusalFor(error: Thrown): Refusal {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.parse.failed') return invalid({ body: 'The body must be a JSON object' });
  if (error.type === 'entity.too.large')
    return new Refusal(413, `The body must be at most ${MAX_BODY_KB} KB`);
  // Express and its parsers mark a malformed request so. An outside service's status is not the caller's fault.
  if (error.status && error.status < 500 && !('isAxiosError' in error)) {
    return error.status === 404
      ? noSuchAddress()
      : new Refusal(error.status, 'That request could not be read');
  }
  if (error.code === FOREIGN_KEY_VIOLATION) return conflict('Something that this needs was just deleted');
  if (DATABASE_DOWN_CODE.test(error.code ?? '') || DATABASE_DOWN_MESSAGE.test(error.message)) {
    return new Refusal(503, 'The service is briefly unavailable. Please try again.');
  }
  return new Refusal(500, 'Something went wrong on our side. Please try again.');
}

export const answerErrors: ErrorRequestHandler = (err: Thrown, req, res, _next) => {
  const { status, message, fields } = refusalFor(err);
  // The route's pattern is logged and the address is not, since that can hold a position or a token.
  if (status >= 500)
    contextOf(req).log.error({ err, method: req.method, route: req.route?.path }, 'request failed');
  if (res.headersSent) res.destroy();
  else res.status(status).json({ message, fields } satisfies RefusalBody);
};
