import type { Services } from '@/platform/Services';

import type { NetworkStore } from '../network/NetworkStore';
import { indexDevices, type NetworkSnapshot } from '../network/snapshot';
import type { PhoneStorage } from '../storage/PhoneStorage';
import {
  MAX_CACHED_SECURITY_EVENT_COUNT,
  NETWORK_CACHE_DOCUMENT,
  REPORTS_CACHE_DOCUMENT,
} from './cacheDocuments';

const SAVE_INTERVAL_MS = 30_000;

/** Persists confirmed gateway state, never a pending change or a password. */
export class NetworkCache {
  private savedAtMs = -Infinity;
  private savedSnapshot: NetworkSnapshot;

  constructor(
    private readonly storage: PhoneStorage,
    private readonly network: NetworkStore,
    private readonly clock: Services['clock'],
  ) {
    this.savedSnapshot = network.getState().confirmed;
  }

  /** An unreadable cache, or one of another pairing, is ignored and later overwritten. */
  async loadIntoStore(): Promise<void> {
    const [cachedNetwork, cachedReports] = await Promise.all([
      this.storage.readDocument(NETWORK_CACHE_DOCUMENT).catch(() => null),
      this.storage.readDocument(REPORTS_CACHE_DOCUMENT).catch(() => null),
    ]);
    const { pairingId, confirmed } = this.network.getState();
    if (cachedNetwork?.pairingId !== pairingId) return;

    const { info, nodes, devices, profiles, guest, speedTests } = cachedNetwork;
    const { usageByPeriod, securityEvents } =
      cachedReports?.pairingId === pairingId ? cachedReports : confirmed;
    this.savedSnapshot = {
      info,
      nodes,
      devicesByMac: indexDevices(devices),
      profiles,
      guest,
      speedTests,
      usageByPeriod,
      securityEvents,
    };
    this.network.updateState({
      confirmed: this.savedSnapshot,
      updatedAtMs: cachedNetwork.updatedAtMs,
      loadedAtMs: cachedNetwork.loadedAtMs,
      clockOffsetMs: cachedNetwork.clockOffsetMs,
    });
  }

  async saveIfDue(): Promise<void> {
    // The absolute value covers a phone clock that was set back.
    if (Math.abs(this.clock.getTimeMs() - this.savedAtMs) >= SAVE_INTERVAL_MS) await this.saveNow();
  }

  async saveNow(): Promise<void> {
    const { pairingId, confirmed, updatedAtMs, loadedAtMs, clockOffsetMs } =
      this.network.getState();
    const { info, nodes, profiles, guest, speedTests, usageByPeriod, securityEvents } = confirmed;
    if (pairingId === null || info === null || updatedAtMs === null) return;

    const haveReportsChanged =
      usageByPeriod !== this.savedSnapshot.usageByPeriod ||
      securityEvents !== this.savedSnapshot.securityEvents;
    this.savedAtMs = this.clock.getTimeMs();
    this.savedSnapshot = confirmed;
    await Promise.all([
      this.storage.writeDocument(NETWORK_CACHE_DOCUMENT, {
        pairingId,
        updatedAtMs,
        loadedAtMs,
        clockOffsetMs,
        info,
        nodes,
        devices: Object.values(confirmed.devicesByMac),
        profiles,
        guest: guest && { ...guest, password: null },
        speedTests,
      }),
      haveReportsChanged &&
        this.storage.writeDocument(REPORTS_CACHE_DOCUMENT, {
          pairingId,
          usageByPeriod,
          securityEvents: securityEvents?.slice(0, MAX_CACHED_SECURITY_EVENT_COUNT) ?? null,
        }),
    ]);
  }

  async eraseDocuments(): Promise<void> {
    this.savedAtMs = -Infinity;
    this.savedSnapshot = this.network.getState().confirmed;
    await Promise.all([
      this.storage.writeDocument(NETWORK_CACHE_DOCUMENT, null),
      this.storage.writeDocument(REPORTS_CACHE_DOCUMENT, null),
    ]);
  }
}
