import { z } from 'zod';

import { getAccount200Response, putGateway200Response } from '@/api/backend/generated/schemas';
import type { Account } from '@/api/backend/generated/types';

const pairingSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  model: z.string(),
  serial: z.string(),
  firmware: z.string(),
  lanHost: z.string(),
  pairedAt: z.string(),
});

const recordChangeSchema = z.object({
  accountId: z.string(),
  pairingId: z.string(),
  /** Null deletes the backend's record. */
  record: putGateway200Response.nullable(),
});

export type Pairing = z.infer<typeof pairingSchema>;
/** A pair or unpair that the backend has not acknowledged yet. */
export type RecordChange = z.infer<typeof recordChangeSchema>;

export const ACCOUNT_DOCUMENT = { key: 'trellis.account', schema: getAccount200Response };
export const PAIRING_DOCUMENT = { key: 'trellis.pairing', schema: pairingSchema };
export const RECORD_CHANGES_DOCUMENT = {
  key: 'trellis.pendingRecordChanges',
  schema: z.array(recordChangeSchema),
};

export interface SessionState {
  restoreStatus: 'restoring' | 'failed' | 'done';
  signInStatus: 'idle' | 'in_browser' | 'exchanging_code';
  sessionToken: string | null;
  account: Account | null;
  pairing: Pairing | null;
  adminToken: string | null;
  pendingRecordChanges: RecordChange[];
  isSynchronizingRecords: boolean;
}

export const INITIAL_SESSION_STATE: SessionState = {
  restoreStatus: 'restoring',
  signInStatus: 'idle',
  sessionToken: null,
  account: null,
  pairing: null,
  adminToken: null,
  pendingRecordChanges: [],
  isSynchronizingRecords: false,
};

export type SessionStage = 'restoring' | 'restore_failed' | 'signed_out' | 'unpaired' | 'paired';

/** Decides which group of screens is shown. */
export function getSessionStage(state: SessionState): SessionStage {
  if (state.restoreStatus === 'restoring') return 'restoring';
  if (state.restoreStatus === 'failed') return 'restore_failed';
  if (state.sessionToken === null || state.account === null) return 'signed_out';
  return state.pairing === null || state.adminToken === null ? 'unpaired' : 'paired';
}
