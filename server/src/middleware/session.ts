import type { NextFunction, Request, Response } from 'express';
import { UnauthorizedError } from '../errors.js';
import type { Account } from '../schemas/account.js';
import type { Services } from '../services/createServices.js';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

export type SessionResponse<Body = unknown> = Response<Body, { account: Account; token: string }>;

/** Authenticates the bearer token and sets `account` and `token` in `response.locals`. */
export function requireSession(sessions: Services['sessions']) {
  return async (request: Request, response: SessionResponse, next: NextFunction) => {
    const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    if (token === undefined) throw new UnauthorizedError();

    const account = await sessions.authenticateToken(token);
    if (account === null) throw new UnauthorizedError();

    response.locals.account = account;
    response.locals.token = token;
    next();
  };
}
