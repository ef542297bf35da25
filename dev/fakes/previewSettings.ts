import { GATEWAY_PORT, LOOPBACK_ADDRESS, SERVER_PORT } from '../ports';

export const PREVIEW_SETTINGS_KEY = 'preview.settings';

const DEFAULT_SETTINGS = {
  backendUrl: `http://${LOOPBACK_ADDRESS}:${SERVER_PORT}`,
  /** What discovery finds. */
  gatewayHosts: [`${LOOPBACK_ADDRESS}:${GATEWAY_PORT}`],
  /** The gateway whose label the camera sees. */
  labelHost: `${LOOPBACK_ADDRESS}:${GATEWAY_PORT}`,
  discoveryDelayMs: 1_200,
  isCameraAllowed: true,
  isLocalNetworkDenied: false,
  uses24HourClock: true,
  fontScale: 1,
};

/** The state of the simulated phone. */
export type PreviewSettings = typeof DEFAULT_SETTINGS;

/** Overrides are a JSON object in `localStorage`, under `PREVIEW_SETTINGS_KEY`. */
export function readPreviewSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}') };
}
