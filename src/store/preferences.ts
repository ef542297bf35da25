import { z } from 'zod';

import type { Runtime } from './runtime';
import type { StoredDocument } from './storage/PhoneStorage';

// Each field has its own fallback, so a stored document stays valid when a field is added.
const preferencesSchema = z.object({
  deviceSort: z.enum(['name', 'traffic', 'signal', 'newest']).catch('name'),
  deviceGrouping: z.enum(['status', 'node', 'profile']).catch('status'),
  /** Devices that the Profiles tab no longer prompts to assign. Erased with the pairing. */
  reviewedDeviceMacs: z.array(z.string()).catch([]),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

export const PREFERENCES_DOCUMENT: StoredDocument<Preferences> = {
  key: 'trellis.preferences',
  schema: preferencesSchema,
};

export async function updatePreferences(runtime: Runtime, changes: Partial<Preferences>) {
  runtime.preferences.setState(changes);
  await runtime.storage.writeDocument(PREFERENCES_DOCUMENT, runtime.preferences.getState());
}
