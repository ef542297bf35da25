import { millisecondsInMinute } from 'date-fns/constants';

import { LIST_LIMITS } from '@/domain/limits';

import { SPEED_TEST_DURATION_MS } from '../../dev/gateway/resources/speedTests';
import { buildConflictError } from './support/fixtures';
import { createPairedClient, NOW, TRANSPORTS } from './support/transports';

const LINE_SPEED = { downMbps: 2_000, upMbps: 900, latencyMs: 4 };

async function fetchLatestTest(client) {
  return (await client.getSpeedTests())[0];
}

describe.each(TRANSPORTS)('speed tests (%s)', (transport) => {
  it('starts in the latency phase with all values at 0', async () => {
    const { client } = await createPairedClient(transport);

    expect(await client.startSpeedTest('test-1')).toEqual({
      id: 'test-1',
      startedAt: NOW,
      status: 'running',
      phase: 'latency',
      downMbps: 0,
      upMbps: 0,
      latencyMs: 0,
    });
  });

  it.each([
    ['latencyMs', 1_000, { phase: 'latency', downMbps: 0, upMbps: 0 }],
    ['downMbps', 4_000, { phase: 'download', latencyMs: 4, upMbps: 0 }],
    ['upMbps', 9_000, { phase: 'upload', latencyMs: 4, downMbps: 2_000 }],
  ])('reports a live %s after %i ms', async (field, elapsedMs, expectedFields) => {
    const { client, controls } = await createPairedClient(transport);
    controls.setLineSpeed(LINE_SPEED);
    await client.startSpeedTest('test-1');

    controls.advanceClock(elapsedMs);

    const speedTest = await fetchLatestTest(client);
    expect(speedTest).toMatchObject(expectedFields);
    expect(speedTest[field]).toBeGreaterThan(0);
  });

  it('finishes with the speed of the line', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.setLineSpeed(LINE_SPEED);
    await client.startSpeedTest('test-1');

    controls.advanceClock(SPEED_TEST_DURATION_MS);

    expect(await fetchLatestTest(client)).toMatchObject({
      status: 'done',
      phase: null,
      ...LINE_SPEED,
    });
  });

  it('returns the existing test for a replay', async () => {
    const { client, controls } = await createPairedClient(transport);
    await client.startSpeedTest('test-1');
    controls.advanceClock(1_000);

    expect(await client.startSpeedTest('test-1')).toMatchObject({ startedAt: NOW });
  });

  it('refuses a second test while one runs', async () => {
    const { client } = await createPairedClient(transport);
    await client.startSpeedTest('test-1');

    await expect(client.startSpeedTest('test-2')).rejects.toMatchObject(
      buildConflictError('speed_test_running'),
    );
  });

  it('fails a stalled test after 60 seconds', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.setSpeedTestStalled(true);
    await client.startSpeedTest('test-1');

    controls.advanceClock(millisecondsInMinute - 1);
    expect(await fetchLatestTest(client)).toMatchObject({ status: 'running' });
    controls.advanceClock(1);
    expect(await fetchLatestTest(client)).toMatchObject({ status: 'failed', phase: null });
  });

  it('fails without internet', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.setInternetOnline(false);

    expect(await client.startSpeedTest('test-1')).toMatchObject({ status: 'failed' });
  });

  it('keeps the last 50 tests, newest first', async () => {
    const { client, controls } = await createPairedClient(transport, { scenario: 'empty' });
    for (let index = 0; index <= LIST_LIMITS.speedTests; index += 1) {
      await client.startSpeedTest(`test-${index}`);
      controls.advanceClock(SPEED_TEST_DURATION_MS);
    }

    const speedTests = await client.getSpeedTests();

    expect([speedTests[0].id, speedTests.at(-1).id]).toEqual(['test-50', 'test-1']);
  });
});
