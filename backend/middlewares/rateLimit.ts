import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { tooMany } from '../config/refusal';

/** Counts in this process's memory. A limit of 0 is no limit. */
export function limitByAddress(perMinute: number): RequestHandler {
  if (perMinute === 0) return (_req, _res, next) => next();
  return rateLimit({
    limit: Math.ceil(perMinute),
    windowMs: 60_000,
    standardHeaders: true,
    legacyHeaders: false,
    // A forwarded address from an untrusted peer is ignored on purpose, and is no misconfiguration.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_req, _res, next) => next(tooMany('Too many requests. Please wait a minute and try again.')),
  });
}
