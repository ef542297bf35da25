import { once } from 'node:events';
import { createServer } from 'node:net';

/** Throws for the first of `ports` that cannot be bound on `host`. */
export async function requireFreePorts(host: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(
        `Port ${port} on ${host} is in use. Stop the process that listens on it, such as another "npm run dev".`,
      );
    });
    await once(server.close(), 'close');
  }
}
