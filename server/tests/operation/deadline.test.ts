import { expect, it } from 'vitest';
import { credentials } from '../../src/db/schema.js';
import { startTestServer } from '../support/testServer.js';

const { client, database } = await startTestServer();

/** The submission waits on a lock until the deadline has answered it, and then continues. */
function submitPastDeadline(path: string, fields: object) {
  return database.transaction(async (transaction) => {
    await transaction.select().from(credentials).for('update');
    return client.postForm(path, fields);
  });
}

it('rolls back a sign-up whose recovery code was not delivered', async () => {
  const fields = { email: 'owner@example.com', password: 'new password' };

  const timedOutPage = await submitPastDeadline('/sign-up', fields);
  const retriedPage = await client.postForm('/sign-up', fields);

  expect([timedOutPage.status, retriedPage.status]).toEqual([503, 200]);
});

it('rolls back a password reset whose new recovery code was not delivered', async () => {
  const { email, recoveryCode } = await client.signUp();
  const fields = { email, recoveryCode, password: 'new password' };

  const timedOutPage = await submitPastDeadline('/recover', fields);
  const retriedPage = await client.postForm('/recover', fields);

  expect([timedOutPage.status, retriedPage.status]).toEqual([503, 200]);
});
