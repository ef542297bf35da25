import { z } from 'zod';
import { MAX_DIAGNOSTICS_ERRORS, MAX_DIAGNOSTICS_NODES } from '../limits.js';
import { instantSchema, shortTextSchema } from './common.js';

const countSchema = z.number().int().nonnegative();

const gatewaySummarySchema = z.strictObject({
  model: shortTextSchema,
  firmware: shortTextSchema,
  isReachable: z.boolean(),
  isInternetOnline: z.boolean(),
});

const nodeSummarySchema = z.strictObject({
  role: z.enum(['gateway', 'extender']),
  model: shortTextSchema,
  firmware: shortTextSchema,
  state: z.enum(['installing', 'online', 'offline']),
  backhaul: z.enum(['wired', 'wireless']),
  signalDbm: z.number().int().nullable(),
});

const recentErrorSchema = z.strictObject({
  occurredAt: instantSchema,
  source: z.enum(['gateway', 'backend', 'storage']),
  code: shortTextSchema,
});

export const diagnosticsReportSchema = z
  .strictObject({
    appVersion: shortTextSchema,
    platform: shortTextSchema,
    osVersion: shortTextSchema,
    gateway: gatewaySummarySchema.nullable(),
    nodes: z.array(nodeSummarySchema).max(MAX_DIAGNOSTICS_NODES),
    counts: z.strictObject({
      deviceCount: countSchema,
      onlineDeviceCount: countSchema,
      profileCount: countSchema,
    }),
    recentErrors: z.array(recentErrorSchema).max(MAX_DIAGNOSTICS_ERRORS),
  })
  .meta({ id: 'DiagnosticsReport' });

export type DiagnosticsReport = z.infer<typeof diagnosticsReportSchema>;

export const diagnosticsReceiptSchema = z
  .strictObject({
    reference: z.string().meta({
      description: 'Identifies the report to support. It has no easily confused characters.',
      example: '7KQ4-M2XD',
    }),
  })
  .meta({ id: 'DiagnosticsReceipt' });

export type DiagnosticsReceipt = z.infer<typeof diagnosticsReceiptSchema>;
