import cors from 'cors';
import express, { type Express } from 'express';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import { MAX_FORM_BODY_BYTES, MAX_JSON_BODY_BYTES } from './limits.js';
import { requireAuthorizationRequest } from './middleware/authorizationRequest.js';
import { enforceDeadline } from './middleware/deadline.js';
import { handleError, markPageRequest, rejectUnknownRoute } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createSecurityHeaders, disableCaching } from './middleware/securityHeaders.js';
import { createAccountRouter } from './routes/account.js';
import { createAssetsRouter } from './routes/assets.js';
import { createDiagnosticsRouter } from './routes/diagnostics.js';
import { createGatewaysRouter } from './routes/gateways.js';
import { createHealthRouter } from './routes/health.js';
import { createRecoveryRouter } from './routes/recovery.js';
import { createSessionRouter } from './routes/session.js';
import { createSignInRouter } from './routes/signIn.js';
import { createSignUpRouter } from './routes/signUp.js';
import { createServices } from './services/createServices.js';

export interface AppDependencies {
  config: Config;
  database: Database;
  logger: Logger;
}

export function createApp({ config, database, logger }: AppDependencies): Express {
  const services = createServices(database, config);
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.disable('x-powered-by');
  // Only the assets are cacheable, and express.static generates its own validators.
  app.disable('etag');

  app.use(createRequestLogger(logger));
  app.use(createSecurityHeaders(config.ALLOWED_REDIRECT_URIS));
  app.use('/assets', createAssetsRouter());
  app.use(disableCaching);
  app.use(cors({ origin: config.ALLOWED_ORIGINS, exposedHeaders: 'Retry-After,X-Request-Id' }));

  // The deadline starts after the body is read, so that a slow upload does not count against it.
  const apiMiddleware = [express.json({ limit: MAX_JSON_BODY_BYTES }), enforceDeadline];
  app.use('/me', apiMiddleware, createAccountRouter(services));
  app.use('/gateways', apiMiddleware, createGatewaysRouter(services));
  app.use('/session', apiMiddleware, createSessionRouter(services));
  app.use('/diagnostics', apiMiddleware, createDiagnosticsRouter(services));
  app.use('/health', apiMiddleware, createHealthRouter(database));

  const pageMiddleware = [
    markPageRequest,
    requireAuthorizationRequest(config.ALLOWED_REDIRECT_URIS),
    express.urlencoded({ limit: MAX_FORM_BODY_BYTES }),
    enforceDeadline,
  ];
  app.use('/sign-in', pageMiddleware, createSignInRouter(services));
  app.use('/sign-up', pageMiddleware, createSignUpRouter(services));
  app.use('/recover', pageMiddleware, createRecoveryRouter(services));

  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
