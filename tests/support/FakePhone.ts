import { randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { createElement } from 'react';

import { FakeGateway } from '../../dev/gateway/FakeGateway';
import { FakeBackend, OWNER_ACCOUNT } from './FakeBackend';
import { MemoryStorage } from './MemoryStorage';

/** `Services` for tests, with the switches of a phone. It outlives a restart of the app. */
export class FakePhone {
  storage = new MemoryStorage();
  secureStorage = new MemoryStorage();
  events = new EventEmitter();

  /** The account that signs in on the page. Null cancels the sign-in. */
  browserAccount = OWNER_ACCOUNT;
  launchUrl = null;
  isInForeground = true;
  isCameraAllowed = true;
  isLocalNetworkDenied = false;
  localeSettings = {
    locale: 'en-GB',
    uses24HourClock: true,
    firstWeekday: 1,
    timeZoneName: 'Europe/Berlin',
  };

  signInBrowser = {
    redirectUri: 'trellis://auth',
    openSignInPage: jest.fn(
      async (url) => this.browserAccount && this.backend.approveSignIn(url, this.browserAccount),
    ),
    getLaunchUrl: () => this.launchUrl,
    subscribeToUrls: (listener) => this.subscribeToEvent('url', listener),
  };
  lifecycle = {
    isInForeground: () => this.isInForeground,
    subscribeToChanges: (listener) => this.subscribeToEvent('lifecycle', listener),
  };
  localNetwork = {
    isAccessDenied: async () => this.isLocalNetworkDenied,
    subscribeToChanges: (listener) => this.subscribeToEvent('network', listener),
  };
  clock = { getTimeMs: () => Date.now() };
  random = {
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    createUuid: () => randomUUID(),
  };
  haptics = { playSelection: jest.fn(), playSuccess: jest.fn(), playRefusal: jest.fn() };
  system = {
    copyText: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    openAppSettings: jest.fn(async () => {}),
    subscribeToBackButton: (listener) => this.subscribeToEvent('back', listener),
  };
  camera = {
    requestPermission: async () => this.isCameraAllowed,
    /** Scan with `fireEvent(screen.getByLabelText('Camera'), 'scan', payload)`. */
    QrScanner: ({ onScan }) => createElement('View', { 'aria-label': 'Camera', onScan }),
  };
  /** Pick with `fireEvent(screen.getByTestId('time-picker'), 'change', '21:30')`. */
  TimePicker = (props) => createElement('View', { testID: 'time-picker', ...props });
  getLocaleSettings = () => this.localeSettings;
  appInfo = { appVersion: '1.0.0', platform: 'test', osVersion: '1' };

  constructor({ gateway = new FakeGateway(), backend = new FakeBackend() } = {}) {
    this.gateway = gateway;
    this.backend = backend;
  }

  setForeground(isInForeground) {
    this.isInForeground = isInForeground;
    this.events.emit('lifecycle');
  }

  changeNetwork() {
    this.events.emit('network');
  }

  openUrl(url) {
    this.events.emit('url', url);
  }

  /** As on Android, only the latest subscriber receives the press. */
  pressBackButton() {
    this.events.listeners('back').at(-1)?.();
  }

  subscribeToEvent(eventName, listener) {
    this.events.on(eventName, listener);
    return () => void this.events.off(eventName, listener);
  }
}
