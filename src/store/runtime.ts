import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocaleSettings, Services } from '@/platform/Services';

import { NetworkCache } from './cache/NetworkCache';
import { ErrorLog } from './ErrorLog';
import { ConnectionRecovery } from './network/ConnectionRecovery';
import { NetworkStore } from './network/NetworkStore';
import { Poller } from './network/Poller';
import { pollGateway } from './network/pollGateway';
import type { OverlayState } from './overlay';
import { DEFAULT_PREFERENCES, type Preferences } from './preferences';
import { INITIAL_SESSION_STATE, type SessionState } from './session/sessionState';
import { PhoneStorage } from './storage/PhoneStorage';

/** The state of one running app. Actions are plain functions that take it as first parameter. */
export interface Runtime {
  services: Services;
  storage: PhoneStorage;
  errorLog: ErrorLog;
  session: StoreApi<SessionState>;
  preferences: StoreApi<Preferences>;
  localeSettings: StoreApi<LocaleSettings>;
  overlay: StoreApi<OverlayState>;
  network: NetworkStore;
  cache: NetworkCache;
  poller: Poller;
  recovery: ConnectionRecovery;
}

export function createRuntime(services: Services): Runtime {
  const errorLog = new ErrorLog(services.clock);
  const storage = new PhoneStorage(services, errorLog);
  const network = new NetworkStore(services.clock);
  const runtime: Runtime = {
    services,
    storage,
    errorLog,
    session: createStore(() => INITIAL_SESSION_STATE),
    preferences: createStore(() => DEFAULT_PREFERENCES),
    localeSettings: createStore(() => services.getLocaleSettings()),
    overlay: createStore<OverlayState>(() => ({ toast: null, openSheetCount: 0 })),
    network,
    cache: new NetworkCache(storage, network, services.clock),
    poller: new Poller((resources) => pollGateway(runtime, resources), services.clock),
    recovery: new ConnectionRecovery(() => runtime),
  };
  return runtime;
}
