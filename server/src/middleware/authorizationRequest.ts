import type { RequestHandler, Response } from 'express';
import { HttpError } from '../errors.js';
import {
  authorizationRequestSchema,
  type AuthorizationRequest,
} from '../schemas/authorizationRequest.js';

export type PageResponse = Response<string, { authorization: AuthorizationRequest }>;

/** Validates the PKCE query parameters and sets `response.locals.authorization`. */
export function requireAuthorizationRequest(allowedRedirectUris: string[]): RequestHandler {
  return (request, response, next) => {
    const authorization = authorizationRequestSchema.parse(request.query);
    if (!allowedRedirectUris.includes(authorization.redirect_uri)) {
      throw new HttpError(400, 'invalid_request', 'redirect_uri is not in ALLOWED_REDIRECT_URIS.');
    }
    response.locals.authorization = authorization;
    next();
  };
}
