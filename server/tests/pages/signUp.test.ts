import { expect, it } from 'vitest';
import { generateEmail } from '../support/client.js';
import { PASSWORD } from '../support/fixtures.js';
import { getContinueUrl, getFieldError, getFieldValue, getText } from '../support/pages.js';
import { startTestServer } from '../support/testServer.js';

const { client } = await startTestServer();

function submitSignUp(overrides = {}) {
  return client.postForm('/sign-up', { email: generateEmail(), password: PASSWORD, ...overrides });
}

it('shows the recovery code and a link that completes the redirect', async () => {
  const page = await submitSignUp();

  expect(getText(page, '#recovery-code')).toMatch(/^\w{4}(-\w{4}){3}$/);
  expect(getContinueUrl(page)).toMatch(/^trellis:\/\/auth\?code=[\w-]{43}&state=client-state$/);
});

it('rejects an e-mail that differs from an existing one only in case and spaces', async () => {
  const { email } = await client.signUp();

  const page = await submitSignUp({ email: `${email.toUpperCase()} ` });

  expect(page.status).toBe(409);
  expect(getFieldError(page, 'email')).toContain('already has an account');
});

it('treats e-mails that differ in an accent as different accounts', async () => {
  await client.signUp({ email: 'cafe@example.com' });

  expect((await submitSignUp({ email: 'café@example.com' })).status).toBe(200);
});

it('creates one account from concurrent sign-ups with one e-mail', async () => {
  const email = generateEmail();

  const pages = await Promise.all(Array.from({ length: 3 }, () => submitSignUp({ email })));

  expect(pages.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

it('accepts every field at its maximum length', async () => {
  const page = await submitSignUp({
    displayName: '語'.repeat(64),
    email: '@example.com'.padStart(254, 'x'),
    password: '語'.repeat(128),
  });

  expect(page.status).toBe(200);
});

it.each([
  ['email', 'like name@example.com', 'name@example'],
  ['email', 'like name@example.com', 'two words@example.com'],
  ['email', '254 characters or fewer', '@example.com'.padStart(255, 'x')],
  ['email', 'Enter your email', ['one@example.com', 'two@example.com']],
  ['password', 'at least 8 characters', 'x'.repeat(7)],
  ['password', '128 characters or fewer', 'x'.repeat(129)],
  ['displayName', '64 characters or fewer', 'x'.repeat(65)],
  ['displayName', 'hidden characters', 'a\u0000b'],
])('explains an invalid %s with "%s"', async (fieldName, expectedMessage, value) => {
  const page = await submitSignUp({ [fieldName]: value });

  expect(page.status).toBe(400);
  expect(getFieldError(page, fieldName)).toContain(expectedMessage);
});

it('keeps the typed name and e-mail after an error', async () => {
  const page = await submitSignUp({ displayName: 'Owner', email: 'A@Example.com', password: 'x' });

  expect(getFieldValue(page, 'displayName')).toBe('Owner');
  expect(getFieldValue(page, 'email')).toBe('A@Example.com');
});
