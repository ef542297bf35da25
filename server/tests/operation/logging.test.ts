import { expect, it, onTestFinished } from 'vitest';
import { CODE_CHALLENGE, CODE_VERIFIER, PASSWORD } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const { client, database, logLines } = await startTestServer();

async function waitForLogLine(response: { headers: Record<string, string> }) {
  const findLine = () =>
    logLines.find((line) => JSON.parse(line).req?.id === response.headers['x-request-id']);
  await expect.poll(findLine).toBeDefined();
  return findLine() ?? '';
}

it('logs a request as JSON under the id in X-Request-Id', async () => {
  const logLine = await waitForLogLine(await client.getPage('/sign-in'));

  expect(JSON.parse(logLine)).toMatchObject({
    req: { method: 'GET', path: '/sign-in' },
    res: { statusCode: 200 },
    responseTime: expect.any(Number),
  });
});

it('logs no credential or e-mail during sign-up, sign-in and use', async () => {
  const { email, token, recoveryCode } = await client.signUp();
  const code = await client.requestCode(email);
  await client.callApi('post', '/session', { body: `{"code":"${code}",` });

  await waitForLogLine(await client.callApi('get', '/me', { token }));

  const secrets = [email, PASSWORD, token, code, recoveryCode, CODE_CHALLENGE, CODE_VERIFIER];
  for (const secret of secrets) expect(logLines.join()).not.toContain(secret);
});

it('logs a failed query with its MySQL code and without its parameters', async () => {
  await database.execute('RENAME TABLE credentials TO renamed_credentials');
  onTestFinished(async () => {
    await database.execute('RENAME TABLE renamed_credentials TO credentials');
  });

  const page = await client.postForm('/sign-up', { email: 'new@example.com', password: PASSWORD });

  const logLine = await waitForLogLine(page);
  expect(JSON.parse(logLine)).toMatchObject({
    res: { statusCode: 500 },
    err: { code: 'ER_NO_SUCH_TABLE' },
  });
  expect(logLine).not.toContain('$argon2id$');
  expect(page.text).not.toContain('credentials');
});
