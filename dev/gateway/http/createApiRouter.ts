import { json, Router, type Request, type RequestHandler } from 'express';

import { createNotFoundError, createUnreachableError } from '../errors';
import { handleRequest, isResponding } from '../handleRequest';
import {
  deleteDevice,
  getDeviceEvents,
  mergeDevices,
  setPriority,
  updateDevice,
} from '../resources/devices';
import {
  cancelExtenderSetup,
  finishExtenderSetup,
  startExtenderSetup,
} from '../resources/extenderSetup';
import { getInfo, setTimeZone } from '../resources/info';
import { deleteNode, getNodes, renameNode, restartNode } from '../resources/nodes';
import { answerChallenge, pairGateway, requireToken, unpairGateway } from '../resources/pairings';
import { deleteProfile, saveProfile, updateProfileAccess } from '../resources/profiles';
import { getDevices, getProfiles } from '../resources/records';
import { getSecurityEvents, setProtection } from '../resources/security';
import { startSpeedTest } from '../resources/speedTests';
import { getUsage } from '../resources/usage';
import { setGuest, setWifi } from '../resources/wifi';
import type { GatewayState, MethodName } from '../state';

const BEARER_PATTERN = /^Bearer (.+)$/i;
const PUBLIC_METHOD_NAMES: MethodName[] = ['getIdentity', 'pairGateway'];

/** Every path has at most one parameter: the id or MAC address of a record. */
type ApiRequest = Request<{ id: string }, unknown, unknown>;

type Route = [
  httpMethod: 'get' | 'put' | 'post' | 'patch' | 'delete',
  path: string,
  methodName: MethodName | ((body: unknown) => MethodName),
  operation: (state: GatewayState, request: ApiRequest) => unknown,
];

const ROUTES: Route[] = [
  ['get', '/identity', 'getIdentity', (state) => state.identity],
  [
    'put',
    '/pairings/:id',
    'pairGateway',
    (state, { params, body }) => pairGateway(state, params.id, body),
  ],
  [
    'delete',
    '/pairings/:id',
    'unpairGateway',
    (state, { params }) => unpairGateway(state, params.id),
  ],
  ['get', '/info', 'getInfo', getInfo],
  ['put', '/time-zone', 'setTimeZone', (state, { body }) => setTimeZone(state, body)],

  ['get', '/nodes', 'getNodes', getNodes],
  [
    'patch',
    '/nodes/:id',
    'renameNode',
    (state, { params, body }) => renameNode(state, params.id, body),
  ],
  ['delete', '/nodes/:id', 'deleteNode', (state, { params }) => deleteNode(state, params.id)],
  [
    'post',
    '/nodes/:id/restart',
    'restartNode',
    (state, { params }) => restartNode(state, params.id),
  ],
  [
    'put',
    '/extender-setup',
    'startExtenderSetup',
    (state, { body }) => startExtenderSetup(state, body),
  ],
  [
    'post',
    '/extender-setup/finish',
    'finishExtenderSetup',
    (state, { body }) => finishExtenderSetup(state, body),
  ],
  ['delete', '/extender-setup', 'cancelExtenderSetup', cancelExtenderSetup],

  ['get', '/devices', 'getDevices', getDevices],
  [
    'patch',
    '/devices/:id',
    getDevicePatchName,
    (state, { params, body }) => updateDevice(state, params.id, body),
  ],
  ['delete', '/devices/:id', 'deleteDevice', (state, { params }) => deleteDevice(state, params.id)],
  [
    'post',
    '/devices/:id/merge',
    'mergeDevices',
    (state, { params, body }) => mergeDevices(state, params.id, body),
  ],
  [
    'get',
    '/devices/:id/events',
    'getDeviceEvents',
    (state, { params }) => getDeviceEvents(state, params.id),
  ],
  ['put', '/priority', 'setPriority', (state, { body }) => setPriority(state, body)],

  ['get', '/profiles', 'getProfiles', getProfiles],
  [
    'put',
    '/profiles/:id',
    'saveProfile',
    (state, { params, body }) => saveProfile(state, params.id, body),
  ],
  [
    'patch',
    '/profiles/:id',
    getProfilePatchName,
    (state, { params, body }) => updateProfileAccess(state, params.id, body),
  ],
  [
    'delete',
    '/profiles/:id',
    'deleteProfile',
    (state, { params }) => deleteProfile(state, params.id),
  ],

  ['get', '/guest', 'getGuest', (state) => state.guest],
  ['put', '/guest', 'setGuest', (state, { body }) => setGuest(state, body)],
  ['get', '/wifi', 'getWifi', (state) => state.wifi],
  ['put', '/wifi', 'setWifi', (state, { body }) => setWifi(state, body)],

  ['get', '/speed-tests', 'getSpeedTests', (state) => state.speedTests],
  [
    'put',
    '/speed-tests/:id',
    'startSpeedTest',
    (state, { params }) => startSpeedTest(state, params.id),
  ],
  ['get', '/usage', 'getUsage', (state, { query }) => getUsage(state, query)],
  ['get', '/security/events', 'getSecurityEvents', getSecurityEvents],
  ['put', '/security/protection', 'setProtection', (state, { body }) => setProtection(state, body)],
];

export function createApiRouter(state: GatewayState): Router {
  const router = Router();
  router.use(json());
  // The challenge is internal to the client, so it is not logged, delayed or failed as a write.
  router.post('/challenge', (request, response) => {
    if (!isResponding(state)) throw createUnreachableError();
    response.json(answerChallenge(state, request.body));
  });
  for (const route of ROUTES) {
    const [httpMethod, path] = route;
    router[httpMethod](path, createRouteHandler(state, route));
  }
  router.use(({ method, path }) => {
    throw createNotFoundError('not_found', `No operation matches ${method} ${path}`);
  });
  return router;
}

function createRouteHandler(
  state: GatewayState,
  [, , name, operation]: Route,
): RequestHandler<ApiRequest['params']> {
  return async (request, response) => {
    const methodName = typeof name === 'string' ? name : name(request.body);
    const adminToken = BEARER_PATTERN.exec(request.get('Authorization') ?? '')?.[1];
    const result = await handleRequest(state, {
      methodName,
      authorizeCaller: () => {
        if (!PUBLIC_METHOD_NAMES.includes(methodName)) requireToken(state, adminToken);
      },
      operation: () => operation(state, request),
    });
    if (result === undefined) response.status(204).end();
    else response.json(result);
  };
}

function getDevicePatchName(body: unknown): MethodName {
  if (hasField(body, 'customName')) return 'renameDevice';
  return hasField(body, 'profileId') ? 'assignDevice' : 'pauseDevice';
}

function getProfilePatchName(body: unknown): MethodName {
  return hasField(body, 'bonusUntil') ? 'setBonusTime' : 'pauseProfile';
}

function hasField(body: unknown, fieldName: string): boolean {
  return typeof body === 'object' && body !== null && fieldName in body;
}
