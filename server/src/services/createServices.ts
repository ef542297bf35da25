import type { Config } from '../config.js';
import type { Database } from '../db/database.js';
import { createAccountService } from './accounts.js';
import { createDiagnosticsService } from './diagnostics.js';
import { createGatewayService } from './gateways.js';
import { createRateLimitService } from './rateLimits.js';
import { createSessionService } from './sessions.js';

export function createServices(database: Database, config: Config) {
  return {
    accounts: createAccountService(database),
    diagnostics: createDiagnosticsService(database),
    gateways: createGatewayService(database),
    rateLimits: createRateLimitService(database, config),
    sessions: createSessionService(database),
  };
}

export type Services = ReturnType<typeof createServices>;
