import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** A custom scheme has no origin, so its CSP source is the scheme alone. */
function getCspSource(redirectUri: string): string {
  const { origin, protocol } = new URL(redirectUri);
  return origin === 'null' ? protocol : origin;
}

export function createSecurityHeaders(allowedRedirectUris: string[]): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        // Browsers also apply form-action to the redirect that follows a submission.
        formAction: ["'self'", ...new Set(allowedRedirectUris.map(getCspSource))],
      },
    },
    xFrameOptions: { action: 'deny' },
  });
}

export const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
