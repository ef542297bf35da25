import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { diagnostics } from '../../src/db/schema.js';
import { DIAGNOSTICS_REPORT } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const { client, database } = await startTestServer();
const { token } = await client.signUp();
const [node] = DIAGNOSTICS_REPORT.nodes;
const [recentError] = DIAGNOSTICS_REPORT.recentErrors;

function sendReport(overrides = {}) {
  const body = { ...DIAGNOSTICS_REPORT, ...overrides };
  return client.callApi('post', '/diagnostics', { token, body });
}

it('stores the report under a reference without confusable characters', async () => {
  const { reference } = (await sendReport()).body;

  const rows = await database
    .select()
    .from(diagnostics)
    .where(eq(diagnostics.reference, reference));
  expect(reference).toMatch(/^[^01ILOU]{4}-[^01ILOU]{4}$/);
  expect(rows).toMatchObject([{ report: DIAGNOSTICS_REPORT }]);
});

it('accepts a report without a gateway', async () => {
  expect((await sendReport({ gateway: null, nodes: [] })).status).toBe(201);
});

it('accepts full lists of the longest strings within the body size limit', async () => {
  const text = '語'.repeat(64);

  const response = await sendReport({
    nodes: Array(32).fill({ ...node, model: text, firmware: text }),
    recentErrors: Array(20).fill({ ...recentError, code: text }),
  });

  expect(response.status).toBe(201);
});

it.each([
  ['an unknown field', { wifiPassword: 'secret' }],
  ['an unknown nested field', { nodes: [{ ...node, mac: '02:00:00:00:00:01' }] }],
  ['33 nodes', { nodes: Array(33).fill(node) }],
  ['21 errors', { recentErrors: Array(21).fill(recentError) }],
  ['a 65-character string', { appVersion: 'x'.repeat(65) }],
  ['an unpaired surrogate', { osVersion: '\ud800' }],
  ['a negative count', { counts: { ...DIAGNOSTICS_REPORT.counts, deviceCount: -1 } }],
])('rejects a report with %s', async (_description, overrides) => {
  const response = await sendReport(overrides);

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});
