import { z } from 'zod';

import type { KeyValueStorage, Services } from '@/platform/Services';

import type { ErrorLog } from '../ErrorLog';
import { TaskQueue } from '../TaskQueue';

/** Raise it, and migrate in `readDocument`, when a stored document changes incompatibly. */
const FORMAT_VERSION = 1;
const INSTALL_MARKER_KEY = 'trellis.installed';
const SECRET_NAMES = ['sessionToken', 'adminToken', 'pendingSignIn'] as const;

type SecretName = (typeof SECRET_NAMES)[number];

export interface StoredDocument<Data> {
  key: string;
  schema: z.ZodType<Data>;
}

/**
 * Documents go to AsyncStorage and secrets to secure storage. Reads reject when the storage fails.
 * Writes keep their order and never reject: the app continues from memory. Null deletes.
 */
export class PhoneStorage {
  private readonly writeQueue = new TaskQueue();

  constructor(
    private readonly services: Pick<Services, 'storage' | 'secureStorage'>,
    private readonly errorLog: ErrorLog,
  ) {}

  /** Resolves with null for a missing or corrupt document. */
  async readDocument<Data>({ key, schema }: StoredDocument<Data>): Promise<Data | null> {
    const text = await this.services.storage.getItem(key);
    if (text === null) return null;
    try {
      const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: schema });
      return envelopeSchema.parse(JSON.parse(text)).data;
    } catch (error) {
      this.errorLog.recordError('storage', error);
      return null;
    }
  }

  writeDocument<Data>({ key }: StoredDocument<Data>, data: Data | null): Promise<void> {
    const text = data === null ? null : JSON.stringify({ version: FORMAT_VERSION, data });
    return this.writeItem(this.services.storage, key, text);
  }

  readSecret(name: SecretName): Promise<string | null> {
    return this.services.secureStorage.getItem(name);
  }

  writeSecret(name: SecretName, value: string | null): Promise<void> {
    return this.writeItem(this.services.secureStorage, name, value);
  }

  /** The iOS keychain outlives an uninstall and AsyncStorage does not. */
  async eraseSecretsOfPreviousInstall(): Promise<void> {
    if ((await this.services.storage.getItem(INSTALL_MARKER_KEY)) !== null) return;
    await Promise.all(SECRET_NAMES.map((name) => this.writeSecret(name, null)));
    await this.writeItem(this.services.storage, INSTALL_MARKER_KEY, 'true');
  }

  private writeItem(storage: KeyValueStorage, key: string, value: string | null): Promise<void> {
    return this.writeQueue
      .enqueueTask(() => (value === null ? storage.removeItem(key) : storage.setItem(key, value)))
      .catch((error: unknown) => this.errorLog.recordError('storage', error));
  }
}
