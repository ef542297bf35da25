import { FakeGateway } from '../../dev/gateway/FakeGateway';
import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import { recordRender } from '../support/profileComponent';
import { advanceTime, renderHome } from '../support/renderApp';

jest.mock('@/screens/map/ClientCell', () => ({
  ClientCell: jest
    .requireActual('../support/profileComponent')
    .profileComponent(jest.requireActual('@/screens/map/ClientCell').ClientCell, ({ mac }) => mac),
}));
jest.mock('@/screens/map/NodeButton', () => ({
  NodeButton: jest
    .requireActual('../support/profileComponent')
    .profileComponent(
      jest.requireActual('@/screens/map/NodeButton').NodeButton,
      ({ row }) => row.key,
    ),
}));

async function renderMap(scenario) {
  const app = await renderHome({ gateway: new FakeGateway({ scenario }) });
  await advanceTime(1_000);
  recordRender.mockClear();
  app.gateway.controls.clearRequestLog();
  return app;
}

it('renders no map node for a poll of 250 devices that changes only traffic', async () => {
  const { gateway } = await renderMap('large');

  await advanceTime(5_000);

  expect(gateway.controls.getRequestLog()).toContain('getDevices');
  expect(recordRender).not.toHaveBeenCalled();
});

it('renders one map node when one device is paused', async () => {
  const { gateway } = await renderMap('family');

  gateway.controls.updateDevice(FAMILY_MACS.doorbell, { paused: true });
  await advanceTime(5_000);

  expect(recordRender.mock.calls).toEqual([[FAMILY_MACS.doorbell]]);
});
