import { z } from 'zod';
import { instantSchema } from './common.js';

export const accountSchema = z
  .strictObject({
    id: z.uuid(),
    authSubject: z.string().meta({ description: 'The e-mail address, trimmed and in lower case.' }),
    displayName: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Account' });

export type Account = z.infer<typeof accountSchema>;
