import type { WifiCredentials } from '@/api/gateway/generated/types';

export const MAX_SSID_BYTE_COUNT = 32;
export const MIN_WIFI_PASSWORD_LENGTH = 8;
export const MAX_WIFI_PASSWORD_LENGTH = 63;

const CURLY_QUOTE_PATTERN = /[\u2018-\u201f]/;
const LONG_DASH_PATTERN = /[\u2010-\u2015\u2212]/;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const QR_RESERVED_CHARACTER_PATTERN = /[\\;,:"]/g;
const HEXADECIMAL_PATTERN = /^[0-9a-f]*$/;

const GENERATED_PASSWORD_LENGTH = 12;
/** Omits the look-alikes 0, o, 1, i and l. Lower case needs no Shift key on a TV or console. */
const PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const BYTE_VALUE_COUNT = 256;
/** Bytes from this value up are rejected, since they would cause modulo bias. */
const UNBIASED_BYTE_LIMIT = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % PASSWORD_ALPHABET.length);

export type SsidError = 'empty' | 'too_long';
export type WifiPasswordError =
  'empty' | 'too_short' | 'too_long' | 'curly_quote' | 'long_dash' | 'non_ascii';

export function countSsidBytes(ssid: string): number {
  return new TextEncoder().encode(ssid).length;
}

/** The length is counted in UTF-8 bytes. Leading and trailing spaces are part of `ssid`. */
export function validateSsid(ssid: string): SsidError | null {
  if (ssid.trim() === '') return 'empty';
  return countSsidBytes(ssid) > MAX_SSID_BYTE_COUNT ? 'too_long' : null;
}

/**
 * Smart punctuation inserts curly quotes and long dashes unnoticed, so they have their own codes.
 * `non_ascii` covers every other character outside printable ASCII.
 */
export function validateWifiPassword(password: string): WifiPasswordError | null {
  if (password === '') return 'empty';
  if (CURLY_QUOTE_PATTERN.test(password)) return 'curly_quote';
  if (LONG_DASH_PATTERN.test(password)) return 'long_dash';
  if (!PRINTABLE_ASCII_PATTERN.test(password)) return 'non_ascii';
  if (password.length < MIN_WIFI_PASSWORD_LENGTH) return 'too_short';
  return password.length > MAX_WIFI_PASSWORD_LENGTH ? 'too_long' : null;
}

/** The result is never all hexadecimal, which some QR scanners would decode as raw bytes. */
export function generateWifiPassword(getRandomBytes: (byteCount: number) => Uint8Array): string {
  let password = '';
  while (password.length < GENERATED_PASSWORD_LENGTH) {
    password += Array.from(getRandomBytes(GENERATED_PASSWORD_LENGTH - password.length))
      .filter((byte) => byte < UNBIASED_BYTE_LIMIT)
      .map((byte) => PASSWORD_ALPHABET.charAt(byte % PASSWORD_ALPHABET.length))
      .join('');
  }
  return HEXADECIMAL_PATTERN.test(password) ? generateWifiPassword(getRandomBytes) : password;
}

/** Builds the ZXing format. Values are never quoted: some scanners keep the quotes. */
export function buildWifiQrPayload({ ssid, password }: WifiCredentials): string {
  return `WIFI:T:WPA;S:${escapeQrValue(ssid)};P:${escapeQrValue(password)};;`;
}

function escapeQrValue(value: string): string {
  return value.replace(QR_RESERVED_CHARACTER_PATTERN, '\\$&');
}
