import type { ComponentType } from 'react';

import type { BackendClient } from '@/api/backend/BackendClient';
import type { GatewayClient } from '@/api/gateway/GatewayClient';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SignInBrowser {
  redirectUri: string;
  /** Resolves with the redirect URL, or with null when the browser closes without one. */
  openSignInPage(url: string): Promise<string | null>;
  /** The URL that started the app, which is the redirect if the process died during sign-in. */
  getLaunchUrl(): string | null;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribeToChanges(listener: () => void): Unsubscribe;
}

export interface LocalNetwork {
  /** May show the system's permission prompt. */
  isAccessDenied(): Promise<boolean>;
  /** Fires when the phone joins or leaves a network. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}

export interface RandomSource {
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
  createUuid(): string;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
  playRefusal(): void;
}

export interface SystemActions {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** While subscribed, Android's back button calls `listener` instead of navigating. */
  subscribeToBackButton(listener: () => void): Unsubscribe;
}

export interface LocaleSettings {
  /** A BCP 47 tag. */
  locale: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** The phone's IANA time zone. */
  timeZoneName: string | null;
}

export interface QrScannerProps {
  /** Fires repeatedly while a code is in view. */
  onScan: (payload: string) => void;
}

export interface Camera {
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the camera preview. */
  QrScanner: ComponentType<QrScannerProps>;
}

export interface TimePickerProps {
  label: string;
  /** "HH:mm" */
  value: string;
  uses24HourClock: boolean;
  onChange: (value: string) => void;
  /** Fires when a dialog closes. The inline wheel of iOS stays until it is unmounted. */
  onClose: () => void;
}

/** Everything outside the JavaScript process. An entry point builds it and passes it to `App`. */
export interface Services {
  gateway: GatewayClient;
  backend: BackendClient;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  signInBrowser: SignInBrowser;
  lifecycle: AppLifecycle;
  localNetwork: LocalNetwork;
  clock: { getTimeMs(): number };
  random: RandomSource;
  haptics: Haptics;
  system: SystemActions;
  camera: Camera;
  /** Mounted while the user picks a time. */
  TimePicker: ComponentType<TimePickerProps>;
  getLocaleSettings(): LocaleSettings;
  appInfo: { appVersion: string; platform: string; osVersion: string };
}
