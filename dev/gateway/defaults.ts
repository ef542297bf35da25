import type { LineSpeed } from './state';

export const ADMIN_CODE = '7KQ4M2XD';
export const FIRMWARE_VERSION = '4.2.1';
export const GATEWAY_NODE_ID = 'node-gateway';

export const DEFAULT_LAN_HOST = '127.0.0.1:4100';
export const DEFAULT_MODEL = 'TG-700';
export const DEFAULT_SERIAL = 'TG7K20394821';
export const DEFAULT_EXTENDER_SIGNAL_DBM = -52;
export const DEFAULT_LINE_SPEED: LineSpeed = { downMbps: 512, upMbps: 48, latencyMs: 9 };
