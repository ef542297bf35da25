import { randomBytes } from 'node:crypto';

import type { GatewayControls } from '../controls/createControls';
import { GATEWAY_NODE_ID } from '../defaults';
import type { ControlRow } from './ControlSection';

const PRIVATE_MAC_PREFIX = '06';
const MAC_SUFFIX_BYTE_COUNT = 5;

export function listDeviceRows(controls: GatewayControls): ControlRow[] {
  const options = controls.getState().devices.map(({ mac, customName, model, online }) => ({
    value: mac,
    label: `${customName ?? model ?? mac}${online ? '' : ' (offline)'}`,
  }));
  return [
    {
      label: 'Device',
      options,
      buttons: [
        { label: 'Join', runAction: (mac) => controls.joinDevice({ mac }) },
        { label: 'Leave', runAction: controls.disconnectDevice },
        { label: 'Roam', runAction: (mac) => roamToNextNode(controls, mac) },
        { label: 'Remove', runAction: controls.removeDevice },
      ],
    },
    {
      label: 'New phone',
      buttons: [
        { label: 'Join', runAction: () => joinNewPhone(controls, { isGuest: false }) },
        { label: 'Join as guest', runAction: () => joinNewPhone(controls, { isGuest: true }) },
      ],
    },
  ];
}

function joinNewPhone(controls: GatewayControls, { isGuest }: { isGuest: boolean }): void {
  const mac = PRIVATE_MAC_PREFIX + randomBytes(MAC_SUFFIX_BYTE_COUNT).toString('hex');
  controls.joinDevice({ mac, vendor: 'Apple', model: 'iPhone 15', category: 'phone', isGuest });
}

function roamToNextNode(controls: GatewayControls, mac: string): void {
  const device = controls.getDevice(mac);
  if (!device?.online) return;
  const onlineNodes = controls.getState().nodes.filter(({ state }) => state === 'online');
  const nodeIndex = onlineNodes.findIndex(({ id }) => id === device.nodeId);
  controls.roamDevice(mac, onlineNodes[nodeIndex + 1]?.id ?? GATEWAY_NODE_ID);
}
