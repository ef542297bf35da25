import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createClient } from '../support/client.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { CODE_VERIFIER } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const { client: directClient, databaseUrl, url } = await startTestServer();
const { email } = await directClient.signUp();

beforeAll(() => promisify(exec)('npm run build -- --noCheck'));

function runScript(scriptPath: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [scriptPath], { env: { PORT: '0', ...environment } });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += String(chunk)));
  child.stderr.on('data', (chunk) => (output.stderr += String(chunk)));
  onTestFinished(() => {
    child.kill('SIGKILL');
  });
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, result };
}

async function startCompiledServer() {
  const script = runScript('dist/index.js', { DATABASE_URL: databaseUrl });
  await expect.poll(() => script.output.stdout).toContain('server listening');
  const { port } = JSON.parse(script.output.stdout);
  return { ...script, url: `http://127.0.0.1:${String(port)}` };
}

describe('dist/index.js', () => {
  it('serves the pages, the assets and the API', async () => {
    const client = createClient((await startCompiledServer()).url);

    const { token } = await client.signUp();

    expect((await client.callApi('get', '/me', { token })).status).toBe(200);
    expect((await client.getPage('/assets/theme.css')).status).toBe(200);
  });

  it('finishes a request in flight before it exits on SIGTERM', async () => {
    const server = await startCompiledServer();
    const pendingRequest = request(`${server.url}/session`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(pendingRequest, 'continue');

    server.child.kill('SIGTERM');
    await expect.poll(() => server.output.stdout).toContain('shutdown started');
    pendingRequest.end(
      JSON.stringify({ code: await directClient.requestCode(email), codeVerifier: CODE_VERIFIER }),
    );

    const [response] = await once(pendingRequest, 'response');
    expect(response.statusCode).toBe(201);
    expect((await server.result).exitCode).toBe(0);
  });

  it('has no default DATABASE_URL', async () => {
    const { result } = runScript('dist/index.js', {});

    expect(await result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('DATABASE_URL'),
    });
  });

  it('reports an occupied port in one line', async () => {
    const { result } = runScript('dist/index.js', {
      DATABASE_URL: databaseUrl,
      PORT: new URL(url).port,
    });

    expect(await result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^.*EADDRINUSE.*PORT.*\n$/),
    });
  });
});

describe('dist/migrate.js', () => {
  it('succeeds on a migrated database', async () => {
    const { result } = runScript('dist/migrate.js', { DATABASE_URL: databaseUrl });

    expect(await result).toMatchObject({ exitCode: 0, stderr: '' });
  });

  it('reports an unreachable MySQL in one line', async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    await proxy.stopProxy();

    const { result } = runScript('dist/migrate.js', { DATABASE_URL: proxy.url });

    expect(await result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Cannot reach MySQL.*Start MySQL.*\n$/),
    });
  });

  it('reports a refused login in one line, without the password', async () => {
    const wrongUrl = new URL(databaseUrl);
    wrongUrl.password = 'mistyped-password';

    const { exitCode, stderr } = await runScript('dist/migrate.js', { DATABASE_URL: wrongUrl.href })
      .result;

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^MySQL at .* refused the login.*DATABASE_URL.*\n$/);
    expect(stderr).not.toContain(wrongUrl.password);
  });
});
