/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { OffsetTransition } from './offsetTransition';

/**
 * @nullable
 */
export type HomeTimeZoneNextTransition = OffsetTransition | null;
