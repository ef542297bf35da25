import { z } from 'zod';
import { instantSchema, shortTextSchema } from './common.js';

// The range of MySQL's DATETIME type.
const MIN_YEAR = 1000;
const MAX_YEAR = 9999;

function isStorableInstant(instant: string): boolean {
  const year = new Date(instant).getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

const pairingIdSchema = z
  .uuid()
  .toLowerCase()
  .meta({ description: 'The pairing id, which the client generates.' });

export const gatewayParamsSchema = z.object({ id: pairingIdSchema });

export const putGatewayRequestSchema = z
  .strictObject({
    model: shortTextSchema.min(1),
    serial: shortTextSchema.min(1),
    pairedAt: instantSchema.refine(
      isStorableInstant,
      `The UTC year must be from ${MIN_YEAR} to ${MAX_YEAR}`,
    ),
  })
  .meta({ id: 'PutGatewayRequest' });

export const gatewayRecordSchema = z
  .strictObject({ id: pairingIdSchema, ...putGatewayRequestSchema.shape })
  .meta({ id: 'GatewayRecord' });

export type GatewayRecord = z.infer<typeof gatewayRecordSchema>;

export const gatewayListSchema = z
  .strictObject({ gateways: z.array(gatewayRecordSchema) })
  .meta({ id: 'GatewayList' });

export type GatewayList = z.infer<typeof gatewayListSchema>;
