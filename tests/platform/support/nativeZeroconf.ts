import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';

export const ACCESS_DENIED_ERROR = IS_ANDROID
  ? { domain: 'NsdManager', code: 7, message: 'permission denied' }
  : { domain: 'DNSSD', code: -65570, message: 'Local Network access denied' };

/** Behaves as RNZeroconf.m and ZeroconfModule.java do, below the library's real JavaScript. */
class NativeZeroconf {
  constructor() {
    this.resetState();
  }

  resetState() {
    this.activeScanIds = new Set();
    this.scheduledEvents = [];
    this.checkLocalNetworkAccess = jest.fn(async () => 'granted');
  }

  /** Every scan that matches `type` and `implType`, if given, receives the event. */
  scheduleEvent(eventName, payload, { delayMs = 10, type, implType } = {}) {
    this.scheduledEvents.push({ eventName, payload, delayMs, type, implType });
  }

  advertiseGateway({ name = 'Gateway', addresses, port = 80 }, options) {
    const scanOptions = { type: 'trellis-gw', ...options };
    this.scheduleEvent('RNZeroconfFound', { name }, scanOptions);
    if (addresses) this.scheduleEvent('RNZeroconfResolved', { name, addresses, port }, scanOptions);
  }

  scan(scanId, type, _protocol, _domain, implType) {
    this.activeScanIds.add(scanId);
    for (const event of this.scheduledEvents) {
      if ((event.type ?? type) !== type || (event.implType ?? implType) !== implType) continue;
      setTimeout(() => {
        if (!this.activeScanIds.has(scanId)) return;
        DeviceEventEmitter.emit(event.eventName, { ...event.payload, scanId });
      }, event.delayMs);
    }
  }

  stop(scanId) {
    this.activeScanIds.delete(scanId);
  }
}

export const nativeZeroconf = new NativeZeroconf();

/** A `jest.mock` factory: the library reads its native module once, when it loads. */
export function loadZeroconf() {
  NativeModules.RNZeroconf = nativeZeroconf;
  return jest.requireActual('react-native-zeroconf');
}

beforeEach(() => nativeZeroconf.resetState());
