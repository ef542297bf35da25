import { expect, it } from 'vitest';
import { generateEmail } from '../support/client.js';
import { PASSWORD } from '../support/fixtures.js';
import { getAuthorizationCode, getContinueUrl, getFieldError, getText } from '../support/pages.js';
import { startTestServer } from '../support/testServer.js';

const NEW_PASSWORD = 'replacement password';
const { client } = await startTestServer();

function submitRecovery(email: string, recoveryCode: string, password = NEW_PASSWORD) {
  return client.postForm('/recover', { email, recoveryCode, password });
}

it('replaces the password', async () => {
  const { email, recoveryCode } = await client.signUp();

  await submitRecovery(email, recoveryCode);

  expect((await client.postForm('/sign-in', { email, password: NEW_PASSWORD })).status).toBe(303);
  expect((await client.postForm('/sign-in', { email, password: PASSWORD })).status).toBe(400);
});

it('completes the sign-in that was in progress', async () => {
  const { email, recoveryCode } = await client.signUp();

  const page = await submitRecovery(email, recoveryCode);

  expect((await client.exchangeCode(getAuthorizationCode(getContinueUrl(page)))).status).toBe(201);
});

it('revokes every session and unused code of that account only', async () => {
  const { email, recoveryCode, token } = await client.signUp();
  const secondToken = await client.signIn(email);
  const unusedCode = await client.requestCode(email);
  const otherAccount = await client.signUp();

  await submitRecovery(email, recoveryCode);

  expect((await client.callApi('get', '/me', { token })).status).toBe(401);
  expect((await client.callApi('get', '/me', { token: secondToken })).status).toBe(401);
  expect((await client.exchangeCode(unusedCode)).status).toBe(400);
  expect((await client.callApi('get', '/me', { token: otherAccount.token })).status).toBe(200);
});

it('replaces the recovery code on use', async () => {
  const { email, recoveryCode } = await client.signUp();

  const newRecoveryCode = getText(await submitRecovery(email, recoveryCode), '#recovery-code');

  expect((await submitRecovery(email, recoveryCode)).status).toBe(400);
  expect((await submitRecovery(email, newRecoveryCode)).status).toBe(200);
});

it('accepts exactly one of several concurrent uses of a code', async () => {
  const { email, recoveryCode } = await client.signUp();

  const pages = await Promise.all(
    Array.from({ length: 3 }, () => submitRecovery(email, recoveryCode)),
  );

  expect(pages.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

it.each(['', ' ', ' – ', '.'])('accepts a lower-case code separated by %j', async (separator) => {
  const { email, recoveryCode } = await client.signUp();
  const typedCode = ` ${recoveryCode.toLowerCase().replaceAll('-', separator)}\n`;

  expect((await submitRecovery(email, typedCode)).status).toBe(200);
});

it.each([
  ['', 'Enter your recovery code'],
  ['AAAA-BBBB', '16 letters and digits'],
  ['AAAA-BBBB-CCCC-DDDO', 'never I, L, O or U'],
])('explains why %j is not a recovery code', async (typedCode, expectedMessage) => {
  const page = await submitRecovery(generateEmail(), typedCode);

  expect(getFieldError(page, 'recoveryCode')).toContain(expectedMessage);
});

it("gives another account's code and an unknown e-mail the same answer", async () => {
  const { email } = await client.signUp();
  const { recoveryCode } = await client.signUp();
  const unknownEmail = generateEmail();

  const knownPage = await submitRecovery(email, recoveryCode);
  const unknownPage = await submitRecovery(unknownEmail, recoveryCode);

  expect([knownPage.status, unknownPage.status]).toEqual([400, 400]);
  expect(unknownPage.text.replace(unknownEmail, email)).toBe(knownPage.text);
});

it('keeps the code valid when the new password is rejected', async () => {
  const { email, recoveryCode } = await client.signUp();

  const page = await submitRecovery(email, recoveryCode, 'short');

  expect(getFieldError(page, 'password')).toContain('at least 8');
  expect((await submitRecovery(email, recoveryCode)).status).toBe(200);
});
