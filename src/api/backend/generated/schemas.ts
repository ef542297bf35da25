/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import zod from 'zod';

/**
 * @summary Exchange an authorization code for a session token
 */
export const createSessionBodyCodeMax = 128;
export const createSessionBodyCodeVerifierRegExp = new RegExp('^[A-Za-z0-9._~-]{43,128}$');

export const createSessionBody = zod.object({
  code: zod.string().min(1).max(createSessionBodyCodeMax),
  codeVerifier: zod.string().regex(createSessionBodyCodeVerifierRegExp),
});

export const createSession201Response = zod.object({
  token: zod.string(),
});

export const createSession400Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const createSession413Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const createSession500Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const createSession503Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

/**
 * @summary Revoke the request's token
 */
export const deleteSession401Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const deleteSession500Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const deleteSession503Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

/**
 * @summary Get the signed-in account
 */
export const getAccount200ResponseCreatedAtMax = 64;

export const getAccount200Response = zod.object({
  id: zod.uuid(),
  authSubject: zod.string().describe('The e-mail address, trimmed and in lower case.'),
  displayName: zod.string().nullable(),
  createdAt: zod.iso.datetime({ offset: true }).max(getAccount200ResponseCreatedAtMax),
});

export const getAccount401Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const getAccount500Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const getAccount503Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

/**
 * @summary Delete the account and everything stored for it
 */
export const deleteAccount401Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const deleteAccount500Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const deleteAccount503Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

/**
 * @summary List the account's pairing records, newest first
 */
export const listGateways200ResponseGatewaysItemModelMax = 64;
export const listGateways200ResponseGatewaysItemSerialMax = 64;
export const listGateways200ResponseGatewaysItemPairedAtMax = 64;

export const listGateways200Response = zod.object({
  gateways: zod.array(
    zod.object({
      id: zod.uuid().describe('The pairing id, which the client generates.'),
      model: zod.string().min(1).max(listGateways200ResponseGatewaysItemModelMax),
      serial: zod.string().min(1).max(listGateways200ResponseGatewaysItemSerialMax),
      pairedAt: zod.iso
        .datetime({ offset: true })
        .max(listGateways200ResponseGatewaysItemPairedAtMax),
    }),
  ),
});

export const listGateways401Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const listGateways500Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const listGateways503Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

/**
 * @summary Create or replace a pairing record
 */
export const putGatewayParams = zod.object({
  id: zod.uuid().describe('The pairing id, which the client generates.'),
});

export const putGatewayBodyModelMax = 64;
export const putGatewayBodySerialMax = 64;
export const putGatewayBodyPairedAtMax = 64;

export const putGatewayBody = zod.object({
  model: zod.string().min(1).max(putGatewayBodyModelMax),
  serial: zod.string().min(1).max(putGatewayBodySerialMax),
  pairedAt: zod.iso.datetime({ offset: true }).max(putGatewayBodyPairedAtMax),
});

export const putGateway200ResponseModelMax = 64;
export const putGateway200ResponseSerialMax = 64;
export const putGateway200ResponsePairedAtMax = 64;

export const putGateway200Response = zod.object({
  id: zod.uuid().describe('The pairing id, which the client generates.'),
  model: zod.string().min(1).max(putGateway200ResponseModelMax),
  serial: zod.string().min(1).max(putGateway200ResponseSerialMax),
  pairedAt: zod.iso.datetime({ offset: true }).max(putGateway200ResponsePairedAtMax),
});

export const putGateway400Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const putGateway401Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const putGateway409Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const putGateway413Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const putGateway500Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const putGateway503Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

/**
 * @summary Delete a pairing record
 */
export const deleteGatewayParams = zod.object({
  id: zod.uuid().describe('The pairing id, which the client generates.'),
});

export const deleteGateway400Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const deleteGateway401Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const deleteGateway500Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const deleteGateway503Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

/**
 * @summary Store a diagnostics report for support
 */
export const sendDiagnosticsBodyAppVersionMax = 64;
export const sendDiagnosticsBodyPlatformMax = 64;
export const sendDiagnosticsBodyOsVersionMax = 64;
export const sendDiagnosticsBodyGatewayModelMax = 64;
export const sendDiagnosticsBodyGatewayFirmwareMax = 64;
export const sendDiagnosticsBodyNodesItemModelMax = 64;
export const sendDiagnosticsBodyNodesItemFirmwareMax = 64;
export const sendDiagnosticsBodyNodesMax = 32;
export const sendDiagnosticsBodyCountsDeviceCountMin = 0;
export const sendDiagnosticsBodyCountsOnlineDeviceCountMin = 0;
export const sendDiagnosticsBodyCountsProfileCountMin = 0;
export const sendDiagnosticsBodyRecentErrorsItemOccurredAtMax = 64;
export const sendDiagnosticsBodyRecentErrorsItemCodeMax = 64;
export const sendDiagnosticsBodyRecentErrorsMax = 20;

export const sendDiagnosticsBody = zod.object({
  appVersion: zod.string().max(sendDiagnosticsBodyAppVersionMax),
  platform: zod.string().max(sendDiagnosticsBodyPlatformMax),
  osVersion: zod.string().max(sendDiagnosticsBodyOsVersionMax),
  gateway: zod
    .object({
      model: zod.string().max(sendDiagnosticsBodyGatewayModelMax),
      firmware: zod.string().max(sendDiagnosticsBodyGatewayFirmwareMax),
      isReachable: zod.boolean(),
      isInternetOnline: zod.boolean(),
    })
    .nullable(),
  nodes: zod
    .array(
      zod.object({
        role: zod.enum(['gateway', 'extender']),
        model: zod.string().max(sendDiagnosticsBodyNodesItemModelMax),
        firmware: zod.string().max(sendDiagnosticsBodyNodesItemFirmwareMax),
        state: zod.enum(['installing', 'online', 'offline']),
        backhaul: zod.enum(['wired', 'wireless']),
        signalDbm: zod.number().nullable(),
      }),
    )
    .max(sendDiagnosticsBodyNodesMax),
  counts: zod.object({
    deviceCount: zod.number().min(sendDiagnosticsBodyCountsDeviceCountMin),
    onlineDeviceCount: zod.number().min(sendDiagnosticsBodyCountsOnlineDeviceCountMin),
    profileCount: zod.number().min(sendDiagnosticsBodyCountsProfileCountMin),
  }),
  recentErrors: zod
    .array(
      zod.object({
        occurredAt: zod.iso
          .datetime({ offset: true })
          .max(sendDiagnosticsBodyRecentErrorsItemOccurredAtMax),
        source: zod.enum(['gateway', 'backend', 'storage']),
        code: zod.string().max(sendDiagnosticsBodyRecentErrorsItemCodeMax),
      }),
    )
    .max(sendDiagnosticsBodyRecentErrorsMax),
});

export const sendDiagnostics201Response = zod.object({
  reference: zod
    .string()
    .describe('Identifies the report to support. It has no easily confused characters.'),
});

export const sendDiagnostics400Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const sendDiagnostics401Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const sendDiagnostics413Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const sendDiagnostics429Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const sendDiagnostics500Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const sendDiagnostics503Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

/**
 * @summary Check that the server can query its database
 */
export const getHealth200Response = zod.object({
  status: zod.enum(['ok']),
});

export const getHealth500Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});

export const getHealth503Response = zod.object({
  code: zod.enum([
    'invalid_request',
    'invalid_code',
    'unauthorized',
    'not_found',
    'gateway_limit_reached',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ]),
  message: zod.string().describe('Technical detail. Clients branch on `code`.'),
});
