import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { runCommand } from './runCommand.js';
import { startServer } from './server.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

await runCommand(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  // The listeners stay attached because npm and the terminal can each deliver the same signal.
  const shutdownSignal = new Promise<NodeJS.Signals>((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });

  const server = await startServer(config, logger);
  logger.info({ host: config.HOST, port: server.port }, 'server listening');

  logger.info({ signal: await shutdownSignal }, 'shutdown started');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.stopServer();
  logger.info('shutdown completed');
});
