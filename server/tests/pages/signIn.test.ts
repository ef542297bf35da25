import { verify } from '@node-rs/argon2';
import { expect, it, vi } from 'vitest';
import { generateEmail } from '../support/client.js';
import { PASSWORD } from '../support/fixtures.js';
import { getFieldError, getFieldValue, getText } from '../support/pages.js';
import { startTestServer } from '../support/testServer.js';

vi.mock('@node-rs/argon2', { spy: true });

const { client } = await startTestServer();
const { email } = await client.signUp();

/** Returns the algorithm and cost of each hash that a failed sign-in verifies. */
async function recordHashingWork(typedEmail: string) {
  vi.mocked(verify).mockClear();
  await client.postForm('/sign-in', { email: typedEmail, password: 'wrong password' });
  return vi.mocked(verify).mock.calls.map(([hash]) => String(hash).split('$').slice(1, 4));
}

it('redirects with a code and the unchanged state', async () => {
  const state = 'a b&code=c#é';

  const response = await client.postForm(
    '/sign-in',
    { email, password: PASSWORD },
    { query: { state } },
  );

  const redirectUrl = new URL(response.headers.location ?? '');
  expect(response.status).toBe(303);
  expect(redirectUrl.href).toMatch(/^trellis:\/\/auth\?/);
  expect(Object.fromEntries(redirectUrl.searchParams)).toEqual({
    code: expect.stringMatching(/^[\w-]{43}$/),
    state,
  });
});

it('ignores the case and surrounding spaces of the e-mail', async () => {
  const fields = { email: ` ${email.toUpperCase()} `, password: PASSWORD };

  expect((await client.postForm('/sign-in', fields)).status).toBe(303);
});

it('accepts the password in another Unicode normalisation form', async () => {
  const password = 'crème brûlée';
  const account = await client.signUp({ password: password.normalize('NFC') });
  const fields = { email: account.email, password: password.normalize('NFD') };

  expect((await client.postForm('/sign-in', fields)).status).toBe(303);
});

it('gives a wrong password and an unknown e-mail the same answer', async () => {
  const unknownEmail = generateEmail();

  const knownPage = await client.postForm('/sign-in', { email, password: 'wrong' });
  const unknownPage = await client.postForm('/sign-in', { email: unknownEmail, password: 'wrong' });

  expect([knownPage.status, unknownPage.status]).toEqual([400, 400]);
  expect(getText(knownPage, '[role=alert]')).toContain('don’t match');
  expect(unknownPage.text.replace(unknownEmail, email)).toBe(knownPage.text);
});

it('does the same hashing work for a wrong password and an unknown e-mail', async () => {
  const knownEmailWork = await recordHashingWork(email);
  const unknownEmailWork = await recordHashingWork(generateEmail());

  expect(knownEmailWork).toHaveLength(1);
  expect(unknownEmailWork).toEqual(knownEmailWork);
});

it('keeps the typed e-mail and does not send the password back', async () => {
  const page = await client.postForm('/sign-in', {
    email: 'Typed@Example.com',
    password: PASSWORD,
  });

  expect(getFieldValue(page, 'email')).toBe('Typed@Example.com');
  expect(page.text).not.toContain(PASSWORD);
});

it('shows an error beside each empty field', async () => {
  const page = await client.postForm('/sign-in', { email: '', password: '' });

  expect(getFieldError(page, 'email')).toBe('Enter your email address.');
  expect(getFieldError(page, 'password')).toBe('Enter your password.');
});
