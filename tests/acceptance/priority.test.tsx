import { screen } from '@testing-library/react-native';

import { FakeGateway } from '../../dev/gateway/FakeGateway';
import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import { renderDevices } from '../support/deviceList';
import { pressButton } from '../support/renderApp';

it('check 4: a fourth priority device is refused and the ranks stay', async () => {
  const { laptop, tv, ipad, doorbell } = FAMILY_MACS;
  const gateway = new FakeGateway();
  gateway.controls.updateDevice(ipad, { priorityRank: 3 });
  const { phone, user } = await renderDevices({ gateway });

  await pressButton(user, 'Prioritise Doorbell');

  expect(screen.getByText('Remove a priority device first')).toBeOnTheScreen();
  expect(phone.haptics.playRefusal).toHaveBeenCalledTimes(1);
  const getRank = (mac) => gateway.controls.getDevice(mac).priorityRank;
  expect([laptop, tv, ipad, doorbell].map(getRank)).toEqual([1, 2, 3, null]);
});
