import { FakeGateway } from '../../../dev/gateway/FakeGateway';
import { FAMILY_MACS, FAMILY_NODE_IDS } from '../../../dev/gateway/scenarios/familyIds';

const { laptop } = FAMILY_MACS;

function createPairedGateway() {
  const gateway = new FakeGateway();
  gateway.setCredentials(gateway.controls.createPairing('phone-1'));
  return gateway;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('starts no timer without a configured delay', async () => {
  const gateway = createPairedGateway();

  await gateway.startSpeedTest('test-1');
  await gateway.restartNode(FAMILY_NODE_IDS.garage);

  expect(jest.getTimerCount()).toBe(0);
});

it('returns the state from the start of a delayed read', async () => {
  const gateway = createPairedGateway();
  gateway.controls.setReadDelay(3_000);
  const read = gateway.getDevices();

  await gateway.renameDevice(laptop, 'Desk');
  await jest.advanceTimersByTimeAsync(3_000);

  expect((await read).find(({ mac }) => mac === laptop).customName).toBe('Laptop');
});

it('applies a delayed write at the end of the delay', async () => {
  const gateway = createPairedGateway();
  gateway.controls.setWriteDelay(2_000);
  const write = gateway.renameDevice(laptop, 'Desk');

  await jest.advanceTimersByTimeAsync(1_999);
  expect(gateway.controls.getDevice(laptop).customName).toBe('Laptop');
  await jest.advanceTimersByTimeAsync(1);
  expect((await write).devices).toMatchObject([{ customName: 'Desk' }]);
});

it.each([
  ['setReadDelay', 4_000, 'getInfo'],
  ['setWriteDelay', 8_000, 'cancelExtenderSetup'],
])(
  'ends a request under %s with a timeout after %i ms',
  async (controlName, timeoutMs, methodName) => {
    const gateway = createPairedGateway();
    const handleError = jest.fn();
    gateway.controls[controlName](60_000);
    gateway[methodName]().catch(handleError);

    await jest.advanceTimersByTimeAsync(timeoutMs - 1);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
  },
);

it('fails only the first of two overlapping writes', async () => {
  const gateway = createPairedGateway();
  gateway.controls.setWriteDelay(1_000);
  gateway.controls.failNextWrite({ kind: 'timeout', isApplied: false });

  const results = Promise.allSettled([
    gateway.setProtection(false),
    gateway.renameDevice(laptop, 'Desk'),
  ]);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await results).toMatchObject([{ reason: { kind: 'timeout' } }, { status: 'fulfilled' }]);
});
