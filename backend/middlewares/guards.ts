import { isId } from '@goodround/contract';
import type { Request, RequestHandler } from 'express';
import type Joi from 'joi';
import { invalid, notFound, unauthorized, validated } from '../config/refusal';
import { userIdOfSession } from '../controllers/account/sessions';
import type { Context } from '../services/context';

interface Shape<Body, Query> {
  body?: Joi.ObjectSchema<Body>;
  query?: Joi.ObjectSchema<Query>;
  /** Answers 201 in place of 200. */
  creates?: boolean;
}

interface Call<Body, Query> {
  context: Context;
  /** The path's `:id`, known to be well formed. */
  id: string;
  body: Body;
  query: Query;
  req: Request;
}

/** Takes a route's schemas and its one call, whose result is the JSON answer; no result is a 204. */
type Guard<Caller> = <Body = undefined, Query = undefined>(
  shape: Shape<Body, Query>,
  action: (call: Call<Body, Query> & Caller) => unknown,
) => RequestHandler;

export function contextOf(req: Request): Context {
  return req.app.locals.context as Context;
}

export function bearerToken(req: Request): string {
  return /^Bearer +(\S+)$/i.exec(req.get('authorization') ?? '')?.[1] ?? '';
}

export function idempotencyKey(req: Request): string | undefined {
  const key = req.get('idempotency-key') || undefined;
  if (key && key.length > 255)
    throw invalid({ 'Idempotency-Key': 'Idempotency-Key must be at most 255 characters' });
  return key;
}

async function viewerOf(req: Request): Promise<string | undefined> {
  const token = bearerToken(req);
  return token ? userIdOfSession(contextOf(req), token) : undefined;
}

async function userOf(req: Request): Promise<string> {
  const userId = await viewerOf(req);
  if (!userId) throw unauthorized('Please sign in');
  return userId;
}

// The parser passes over any other type, and a change sent that way would seem to succeed.
function jsonBody(req: Request): unknown {
  if (req.is('json') === false && req.get('content-length') !== '0')
    throw invalid({ body: 'The body must be JSON, sent as Content-Type: application/json' });
  return req.body ?? {};
}

function guard<Caller>(identify: (req: Request) => Promise<Caller>): Guard<Caller> {
  return (shape, action) => {
    // Links pick up tracking parameters, so only a body's unknown fields are refused.
    const querySchema = shape.query?.prefs({ stripUnknown: true });
    return async (req, res) => {
      const caller = await identify(req);
      const id = String(req.params.id ?? '');
      if (id && !isId(id)) throw notFound('item');
      const body = shape.body && validated(shape.body, jsonBody(req));
      const query = querySchema && validated(querySchema, { ...req.query });
      const result = await action({
        ...caller,
        context: contextOf(req),
        id,
        body: body!,
        query: query!,
        req,
      });
      if (result === undefined) res.status(204).end();
      else res.status(shape.creates ? 201 : 200).json(result);
    };
  };
}

/** The answer is the same for everyone, so no session is looked up. */
export const forAnyone = guard(async () => ({}));

/** Open to guests, with more for someone signed in. */
export const forViewer = guard(async (req) => ({ viewerId: await viewerOf(req) }));

export const forUser = guard(async (req) => ({ userId: await userOf(req) }));

/** Turns guests away before a large body is read. */
export const requireUser: RequestHandler = async (req, _res, next) => {
  await userOf(req);
  next();
};
