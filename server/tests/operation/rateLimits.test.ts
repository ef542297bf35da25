import { describe, expect, it } from 'vitest';
import { generateClientAddress, generateEmail } from '../support/client.js';
import { advanceClock, freezeClock, MINUTE_MS } from '../support/clock.js';
import { DIAGNOSTICS_REPORT, PASSWORD } from '../support/fixtures.js';
import { getFieldValue, getText } from '../support/pages.js';
import { startTestServer } from '../support/testServer.js';

const { client, startSecondInstance } = await startTestServer({ SIGN_UP_LIMIT_PER_HOUR: '1' });

async function repeatRequest(count: number, sendRequest: () => Promise<{ status: number }>) {
  const statuses = [];
  for (let index = 0; index < count; index++) statuses.push((await sendRequest()).status);
  return statuses;
}

describe('sign-in', () => {
  function submitSignIn(address: string, email: string, password = PASSWORD) {
    return client.postForm('/sign-in', { email, password }, { address });
  }

  async function createAccountWithFailures(failureCount: number) {
    const { email } = await client.signUp();
    const address = generateClientAddress();
    await repeatRequest(failureCount, () => submitSignIn(address, email, 'wrong'));
    return { email, address };
  }

  it('rejects the correct password after 10 failures and states the delay', async () => {
    freezeClock();
    const { email, address } = await createAccountWithFailures(10);

    const page = await submitSignIn(address, email);

    expect(page).toMatchObject({ status: 429, headers: { 'retry-after': '900' } });
    expect(getText(page, '[role=alert]')).toBe('Too many attempts. Try again in 15 minutes.');
    expect(getFieldValue(page, 'email')).toBe(email);
  });

  it('lets the owner sign in from another address', async () => {
    const { email } = await createAccountWithFailures(11);

    expect((await submitSignIn(generateClientAddress(), email)).status).toBe(303);
  });

  it('allows a sign-in when the window has ended', async () => {
    const { email, address } = await createAccountWithFailures(11);
    advanceClock(15 * MINUTE_MS);

    expect((await submitSignIn(address, email)).status).toBe(303);
  });

  it('verifies no more concurrent attempts than the limit allows', async () => {
    const { email, address } = await createAccountWithFailures(9);

    const pages = await Promise.all(
      Array.from({ length: 4 }, () => submitSignIn(address, email, 'wrong')),
    );

    expect(pages.map(({ status }) => status).sort()).toEqual([400, 429, 429, 429]);
  });

  it('does not count successful sign-ins', async () => {
    const { email, address } = await createAccountWithFailures(9);

    const statuses = await repeatRequest(45, () => submitSignIn(address, email));

    expect(new Set(statuses)).toEqual(new Set([303]));
  });

  it('allows one address 50 failures across all e-mails', async () => {
    const address = generateClientAddress();

    const statuses = await repeatRequest(51, () => submitSignIn(address, generateEmail()));

    expect(statuses.indexOf(429)).toBe(50);
  });
});

describe('sign-up', () => {
  function submitSignUp(address: string, { postForm } = client) {
    return postForm('/sign-up', { email: generateEmail(), password: PASSWORD }, { address });
  }

  it('shares the configured limit between instances', async () => {
    freezeClock();
    const secondClient = await startSecondInstance({ SIGN_UP_LIMIT_PER_HOUR: '1' });
    const address = generateClientAddress();
    await submitSignUp(address);

    const page = await submitSignUp(address, secondClient);

    expect(page).toMatchObject({ status: 429, headers: { 'retry-after': '3600' } });
  });

  it.each([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
    ['192.0.2.1', '::ffff:192.0.2.1'],
    ['192.0.2.2', '198.51.100.1, 192.0.2.2'],
    ['invalid', 'also invalid'],
  ])('counts X-Forwarded-For %j and %j as one client', async (firstAddress, secondAddress) => {
    expect((await submitSignUp(firstAddress)).status).toBe(200);
    expect((await submitSignUp(secondAddress)).status).toBe(429);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const directClient = await startSecondInstance({
      SIGN_UP_LIMIT_PER_HOUR: '1',
      TRUST_PROXY: undefined,
    });

    expect((await submitSignUp(generateClientAddress(), directClient)).status).toBe(200);
    expect((await submitSignUp(generateClientAddress(), directClient)).status).toBe(429);
  });
});

describe('recovery', () => {
  it('allows 10 attempts an hour for each address', async () => {
    freezeClock();
    const { email, recoveryCode } = await client.signUp();
    const address = generateClientAddress();
    const fields = { email, recoveryCode, password: PASSWORD };
    const wrongFields = { ...fields, recoveryCode: 'AAAA-AAAA-AAAA-AAAA' };
    const statuses = await repeatRequest(10, () =>
      client.postForm('/recover', wrongFields, { address }),
    );

    const limitedPage = await client.postForm('/recover', fields, { address });
    const otherAddressPage = await client.postForm('/recover', fields);

    expect(statuses).not.toContain(429);
    expect(limitedPage).toMatchObject({ status: 429, headers: { 'retry-after': '3600' } });
    expect(otherAddressPage.status).toBe(200);
  });
});

describe('diagnostics', () => {
  function sendReport({ token }: { token: string }) {
    return client.callApi('post', '/diagnostics', { token, body: DIAGNOSTICS_REPORT });
  }

  it('allows 10 reports an hour for each account', async () => {
    freezeClock();
    const account = await client.signUp();
    const statuses = await repeatRequest(10, () => sendReport(account));

    const limitedResponse = await sendReport(account);
    const otherAccountResponse = await sendReport(await client.signUp());

    expect(statuses).not.toContain(429);
    expect(limitedResponse).toMatchObject({ status: 429, headers: { 'retry-after': '3600' } });
    expect(otherAccountResponse.status).toBe(201);
  });
});
