import { t } from 'i18next';

import { MAX_NAME_LENGTH, validateName } from '@/domain/name';
import {
  countSsidBytes,
  MAX_SSID_BYTE_COUNT,
  MAX_WIFI_PASSWORD_LENGTH,
  MIN_WIFI_PASSWORD_LENGTH,
  validateSsid,
  validateWifiPassword,
} from '@/domain/wifi';

export function getNameErrorMessage(name: string): string | null {
  const error = validateName(name);
  return error && t(`errors.name.${error}`, { maxLength: MAX_NAME_LENGTH });
}

/** `otherSsid` is the guest network's name when `ssid` is the main network's, and vice versa. */
export function getSsidErrorMessage(ssid: string, otherSsid: string | undefined): string | null {
  const error = ssid === otherSsid ? 'in_use' : validateSsid(ssid);
  const byteCounts = { byteCount: countSsidBytes(ssid), maxByteCount: MAX_SSID_BYTE_COUNT };
  return error && t(`wifi.ssidError.${error}`, byteCounts);
}

export function getWifiPasswordErrorMessage(password: string): string | null {
  const error = validateWifiPassword(password);
  const limits = { minLength: MIN_WIFI_PASSWORD_LENGTH, maxLength: MAX_WIFI_PASSWORD_LENGTH };
  return error && t(`wifi.passwordError.${error}`, limits);
}

/** Wi-Fi credentials are never trimmed, and a leading or trailing space is invisible. */
export function getOuterSpaceHint(text: string): string | null {
  return text === text.trim() ? null : t('wifi.outerSpaceHint');
}
