import { GATEWAY_NODE_ID } from '../defaults';

export const FAMILY_MACS = {
  laptop: 'fc:e9:98:4b:17:a2',
  tv: 'fc:f1:36:82:5d:0c',
  doorbell: 'cc:3b:fb:19:e4:73',
  ipad: 'fc:fc:48:6a:30:d9',
  pixel: 'fc:91:5d:27:b8:41',
  console: 'ec:c4:0d:95:0f:6e',
  /** The requester. A private address. */
  ownPhone: 'a6:1d:72:c8:39:5b',
  /** Unnamed, and first seen 3 hours ago. */
  printer: 'f8:0d:ac:53:a1:28',
  /** Online with a private address and no name, vendor or model. */
  unidentified: '5a:3c:91:0e:47:d2',
  /** The gateway reports no vendor; the prefix is registered to Espressif. */
  prefixOnly: 'fc:f5:c4:70:2b:9e',
  speaker: 'f0:f6:c1:3e:88:14',
  watch: 'fc:e9:98:d0:62:37',
  thermostat: '18:b4:30:a7:4c:f1',
  lights: 'ec:b5:fa:0b:93:56',
  chromebook: 'fc:b3:bc:61:de:08',
  plug: 'fc:d7:33:2c:75:ba',
  /** Offline for 5 hours. */
  workLaptop: 'f8:db:88:46:1a:c3',
  /** Offline for 2 days. */
  kindle: 'fc:e9:d8:b2:09:7d',
  /** A guest, offline for 6 days. */
  guestPhone: 'd2:84:5f:13:ac:60',
  /** Offline for 47 days. */
  oldPhone: 'fc:e5:f0:98:f3:25',
} as const;

export const FAMILY_NODE_IDS = {
  gateway: GATEWAY_NODE_ID,
  upstairs: 'node-upstairs',
  garage: 'node-garage',
} as const;

export const FAMILY_PROFILE_IDS = {
  maya: 'profile-maya',
  leo: 'profile-leo',
  sam: 'profile-sam',
} as const;
