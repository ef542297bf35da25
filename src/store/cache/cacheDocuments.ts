import { z } from 'zod';

import * as entities from '@/api/gateway/entitySchemas';
import * as generated from '@/api/gateway/generated/schemas';

// Android cannot read an AsyncStorage value above about 2 MB. The network document reaches about
// 1.3 MB at the limit of 2,500 devices, so the reports have a key of their own.

export const NETWORK_CACHE_DOCUMENT = {
  key: 'trellis.cache.network',
  schema: z.object({
    pairingId: z.string(),
    updatedAtMs: z.number(),
    loadedAtMs: z.partialRecord(z.string(), z.number()),
    clockOffsetMs: z.number(),
    info: entities.infoSchema,
    nodes: generated.getNodesResponse,
    devices: z.array(entities.deviceSchema),
    profiles: z.array(entities.profileSchema),
    guest: generated.getGuestResponse.extend({ password: z.null() }).nullable(),
    speedTests: generated.getSpeedTestsResponse.nullable(),
  }),
};

export const MAX_CACHED_SECURITY_EVENT_COUNT = 2_000;

export const REPORTS_CACHE_DOCUMENT = {
  key: 'trellis.cache.reports',
  schema: z.object({
    pairingId: z.string(),
    usageByPeriod: z.partialRecord(
      entities.usageReportSchema.shape.period,
      entities.usageReportSchema,
    ),
    securityEvents: z.array(entities.securityEventSchema).nullable(),
  }),
};
