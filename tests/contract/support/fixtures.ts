import { NOW } from './transports';

export const UNKNOWN_MAC = '00:00:5e:00:53:ff';
export const NEW_MAC = '06:00:5e:00:53:02';
export const INDEFINITE_PAUSE = { paused: true, pausedUntil: null };

export const UNREACHABLE_ERROR = { kind: 'unreachable', response: null };
export const UNAUTHORIZED_ERROR = { kind: 'unauthorized', response: null };
export const NOT_FOUND_ERROR = { kind: 'not_found', response: { status: 404 } };
export const INVALID_REQUEST_ERROR = {
  kind: 'invalid_request',
  response: { status: 400, code: 'invalid_request' },
};

export function buildConflictError(code) {
  return { kind: 'refused', response: { status: 409, code, message: expect.stringMatching(/\w/) } };
}

export function getInstantAfter(durationMs) {
  return new Date(Date.parse(NOW) + durationMs).toISOString();
}

export function buildSchedule(fields = {}) {
  return {
    id: 'bedtime',
    name: 'Bedtime',
    days: [2],
    start: '21:00',
    end: '07:00',
    action: 'block',
    ...fields,
  };
}

export function buildProfileSettings(fields = {}) {
  return {
    name: 'Ada',
    filterLevel: 'child',
    deviceMacs: [],
    schedules: [buildSchedule()],
    isDefault: false,
    revision: 0,
    ...fields,
  };
}

export async function fetchDevice(client, mac) {
  return (await client.getDevices()).find((device) => device.mac === mac);
}

export async function fetchProfile(client, profileId) {
  return (await client.getProfiles()).find(({ id }) => id === profileId);
}

export async function fetchNode(client, nodeId) {
  return (await client.getNodes()).find(({ id }) => id === nodeId);
}

export function getRanksByMac(devices) {
  const rankedDevices = devices.filter(({ priorityRank }) => priorityRank !== null);
  return Object.fromEntries(rankedDevices.map(({ mac, priorityRank }) => [mac, priorityRank]));
}
