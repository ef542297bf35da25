import type { DiagnosticsReport } from '../../src/schemas/diagnostics.js';

// The example pair of RFC 7636, appendix B.
export const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
export const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

export const AUTHORIZATION_QUERY = {
  redirect_uri: 'trellis://auth',
  state: 'client-state',
  code_challenge: CODE_CHALLENGE,
};

export const PASSWORD = 'original password';

export const GATEWAY_FIELDS = {
  model: 'TG-700',
  serial: 'TG7-0000-4821',
  pairedAt: '2026-03-01T10:20:30.456Z',
};

export const DIAGNOSTICS_REPORT: DiagnosticsReport = {
  appVersion: '1.0.0',
  platform: 'ios',
  osVersion: '18.2',
  gateway: { model: 'TG-700', firmware: '3.1.0', isReachable: true, isInternetOnline: true },
  nodes: [
    {
      role: 'gateway',
      model: 'TG-700',
      firmware: '3.1.0',
      state: 'online',
      backhaul: 'wired',
      signalDbm: null,
    },
    {
      role: 'extender',
      model: 'TX-700',
      firmware: '3.1.0',
      state: 'online',
      backhaul: 'wireless',
      signalDbm: -58,
    },
  ],
  counts: { deviceCount: 24, onlineDeviceCount: 17, profileCount: 3 },
  recentErrors: [{ occurredAt: '2026-03-01T10:00:00.000Z', source: 'gateway', code: 'timeout' }],
};
