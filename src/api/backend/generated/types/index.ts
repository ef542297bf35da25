/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */

export * from './account';
export * from './createSessionRequest';
export * from './diagnosticsReceipt';
export * from './diagnosticsReport';
export * from './diagnosticsReportCounts';
export * from './diagnosticsReportGateway';
export * from './diagnosticsReportNodesItem';
export * from './diagnosticsReportNodesItemBackhaul';
export * from './diagnosticsReportNodesItemRole';
export * from './diagnosticsReportNodesItemState';
export * from './diagnosticsReportRecentErrorsItem';
export * from './diagnosticsReportRecentErrorsItemSource';
export * from './errorResponse';
export * from './errorResponseCode';
export * from './gatewayList';
export * from './gatewayRecord';
export * from './health';
export * from './healthStatus';
export * from './putGatewayRequest';
export * from './session';
