import { z } from 'zod';

import { normalizeMac } from '@/domain/macAddress';

import {
  getDevicesResponseItem,
  getInfoResponse,
  getProfilesResponseItem,
  getSecurityEventsResponseItem,
  getUsageResponse,
} from './generated/schemas';

export const unvalidatedListSchema = z.array(z.unknown());

// The schemas below extend the generated ones so that every MAC address is normalised on arrival.

const macSchema = z.string().transform(normalizeMac).pipe(z.string());

export const infoSchema = getInfoResponse.extend({
  requesterMac: z.string().transform(normalizeMac).nullable(),
});

// Compiled, because every poll validates the whole device list.
export const deviceSchema = z.compile(
  getDevicesResponseItem.extend({
    mac: macSchema,
    // Newer firmware may know more categories than the app does.
    category: getDevicesResponseItem.shape.category.catch('unknown'),
  }),
);

export const profileSchema = getProfilesResponseItem.extend({
  deviceMacs: createListSchema(macSchema),
});

export const affectedRecordsSchema = z.object({
  devices: createListSchema(deviceSchema),
  profiles: createListSchema(profileSchema),
});

export const usageReportSchema = getUsageResponse.extend({
  deviceSamples: createListSchema(
    getUsageResponse.shape.deviceSamples.element.extend({ mac: macSchema }),
  ),
});

export const securityEventSchema = z.compile(
  getSecurityEventsResponseItem.extend({ mac: macSchema }),
);

/** Validates the items one by one and drops the invalid ones, so that they hide no others. */
export function parseValidItems<Item>(items: unknown[], itemSchema: z.ZodType<Item>): Item[] {
  return items.flatMap((item) => {
    const result = itemSchema.safeParse(item);
    return result.success ? [result.data] : [];
  });
}

function createListSchema<Item>(itemSchema: z.ZodType<Item>) {
  return unvalidatedListSchema.transform((items) => parseValidItems(items, itemSchema));
}
