import { beforeEach, expect, it } from 'vitest';
import * as tables from '../../src/db/schema.js';
import { CLEANUP_BATCH_ROW_COUNT, deleteExpiredRows } from '../../src/services/cleanup.js';
import { advanceClock, DAY_MS, MINUTE_MS } from '../support/clock.js';
import { DIAGNOSTICS_REPORT } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const { client, database, startSecondInstance } = await startTestServer();

beforeEach(async () => {
  await database.delete(tables.accounts);
  const { email, token } = await client.signUp();
  await client.requestCode(email);
  await client.callApi('post', '/diagnostics', { token, body: DIAGNOSTICS_REPORT });
});

it.each([
  ['authorizationCodes', 9 * MINUTE_MS],
  ['rateLimitCounters', 59 * MINUTE_MS],
  ['diagnostics', 29 * DAY_MS],
  ['sessions', 89 * DAY_MS],
  ['accounts', 1000 * DAY_MS],
] as const)('keeps %s that are %i ms old', async (tableName, ageMs) => {
  advanceClock(ageMs);

  await deleteExpiredRows(database);

  expect(await database.$count(tables[tableName])).toBeGreaterThan(0);
});

it.each([
  ['authorizationCodes', 10 * MINUTE_MS],
  ['rateLimitCounters', 60 * MINUTE_MS],
  ['diagnostics', 30 * DAY_MS + 1],
  ['sessions', 90 * DAY_MS],
] as const)('deletes %s that are %i ms old', async (tableName, ageMs) => {
  advanceClock(ageMs);

  await deleteExpiredRows(database);

  expect(await database.$count(tables[tableName])).toBe(0);
});

it('deletes more expired rows than one batch holds', async () => {
  const counters = Array.from({ length: CLEANUP_BATCH_ROW_COUNT + 1 }, (_, index) => ({
    key: `expired:${index}`,
    expire: 1,
  }));
  await database.delete(tables.rateLimitCounters);
  await database.insert(tables.rateLimitCounters).values(counters);

  await deleteExpiredRows(database);

  expect(await database.$count(tables.rateLimitCounters)).toBe(0);
});

it('runs when an instance starts', async () => {
  advanceClock(90 * DAY_MS);

  await startSecondInstance();

  await expect.poll(() => database.$count(tables.sessions)).toBe(0);
});
