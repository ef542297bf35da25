import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UsagePeriod } from '@/api/gateway/generated/types';
import type { NodeRestart } from '@/domain/nodeRestart';
import type { TrafficSample } from '@/domain/traffic';
import type { Services } from '@/platform/Services';

import { TaskQueue } from '../TaskQueue';
import { EMPTY_SNAPSHOT, type NetworkSnapshot, type SnapshotChange } from './snapshot';

const MAX_LIVE_AGE_MS = 15_000;

export type ConnectionStatus =
  | 'connecting'
  | 'online'
  | 'unreachable'
  /** The gateway is expected not to answer, because this phone has restarted it. */
  | 'restarting'
  /** The paired gateway has revoked the admin token. */
  | 'unauthorized'
  /** The phone's settings deny local network access. */
  | 'access_denied'
  | 'limit_exceeded';

/** Cached content that only its own screen loads, so it can be older than the device list. */
export type OnDemandResource = UsagePeriod | 'securityEvents' | 'guest' | 'speedTests';

/** The inherited snapshot fields are what screens show: `confirmed` with `pendingChanges` applied. */
export interface NetworkState extends NetworkSnapshot {
  /** A response is dropped when this has changed since its request began. */
  pairingId: string | null;
  confirmed: NetworkSnapshot;
  pendingChanges: SnapshotChange[];
  /** A poll is dropped when this has changed since it began. */
  finishedWriteCount: number;
  connectionStatus: ConnectionStatus;
  /** The gateway's time at the last successful poll of the device list. */
  updatedAtMs: number | null;
  /** The gateway's time at the last load of each resource. */
  loadedAtMs: Partial<Record<OnDemandResource, number>>;
  /** The gateway's clock minus the phone's. */
  clockOffsetMs: number;
  /** The gateway's time at the last update of this state. */
  now: Date;
  trafficHistory: TrafficSample[];
  /** The restarts that this phone has requested, until their nodes are online again. */
  restarts: NodeRestart[];
}

type StateUpdate = Partial<Omit<NetworkState, keyof NetworkSnapshot | 'now'>>;

export class NetworkStore {
  readonly writeQueue = new TaskQueue();
  readonly getState: StoreApi<NetworkState>['getState'];
  readonly subscribe: StoreApi<NetworkState>['subscribe'];
  private readonly setState: StoreApi<NetworkState>['setState'];

  constructor(private readonly clock: Services['clock']) {
    const store = createStore(() => this.createInitialState(null));
    this.getState = store.getState;
    this.subscribe = store.subscribe;
    this.setState = store.setState;
  }

  /** The gateway's current time. Use it in actions; components use `state.now`. */
  getNow(): Date {
    return new Date(this.clock.getTimeMs() + this.getState().clockOffsetMs);
  }

  /** Applies `update`, then derives the visible snapshot and `now`. */
  updateState(update: StateUpdate): void {
    const { confirmed, pendingChanges, clockOffsetMs } = { ...this.getState(), ...update };
    const hasSnapshotChanged = 'confirmed' in update || 'pendingChanges' in update;
    this.setState({
      ...update,
      ...(hasSnapshotChanged &&
        pendingChanges.reduce((snapshot, applyChange) => applyChange(snapshot), confirmed)),
      now: new Date(this.clock.getTimeMs() + clockOffsetMs),
    });
  }

  /** Stops presenting the state as live when it has not been polled for some time. */
  expireStaleConnection(): void {
    const { connectionStatus, info } = this.getState();
    const ageMs = info ? this.getNow().getTime() - Date.parse(info.currentTime) : Infinity;
    const isStale = connectionStatus === 'online' && ageMs > MAX_LIVE_AGE_MS;
    this.updateState({ connectionStatus: isStale ? 'connecting' : connectionStatus });
  }

  resetState(pairingId: string | null): void {
    this.setState(this.createInitialState(pairingId));
  }

  private createInitialState(pairingId: string | null): NetworkState {
    return {
      ...EMPTY_SNAPSHOT,
      pairingId,
      confirmed: EMPTY_SNAPSHOT,
      pendingChanges: [],
      finishedWriteCount: 0,
      connectionStatus: 'connecting',
      updatedAtMs: null,
      loadedAtMs: {},
      clockOffsetMs: 0,
      now: new Date(this.clock.getTimeMs()),
      trafficHistory: [],
      restarts: [],
    };
  }
}
