import { randomBytes } from 'node:crypto';

export const TEST_LOGIN = {
  email: 'owner@example.com',
  password: 'trellis-test-login',
  displayName: 'Test owner',
};

const CONFLICT_STATUS = 409;

/** Creates the test login through the ordinary sign-up form, unless it exists already. */
export async function seedTestLogin(backendUrl: string): Promise<void> {
  const query = new URLSearchParams({
    redirect_uri: 'trellis://auth',
    state: randomBytes(32).toString('base64url'),
    code_challenge: randomBytes(32).toString('base64url'),
  });
  const response = await fetch(`${backendUrl}/sign-up?${query}`, {
    method: 'POST',
    body: new URLSearchParams(TEST_LOGIN),
  });
  if (!response.ok && response.status !== CONFLICT_STATUS) {
    throw new Error(`Signing up ${TEST_LOGIN.email} failed with status ${response.status}`);
  }
}
