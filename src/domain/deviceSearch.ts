import type { ClientDevice, Profile } from '@/api/gateway/generated/types';

import { getDeviceVendor } from './device';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};
const NON_ASCII_PATTERN = /[^ -~]/g;

/**
 * Keeps the devices in which every word of `query` occurs in the name, make, model, profile, IP or
 * MAC address. Letter case, accents, apostrophes and MAC separators are ignored.
 */
export function searchDevices(devices: ClientDevice[], profiles: Profile[], query: string) {
  const terms = foldText(query)
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => ({ word, macDigits: getMacDigits(word) }));
  if (terms.length === 0) return devices;

  const profileNameById = new Map(profiles.map(({ id, name }) => [id, name]));
  return devices.filter((device) => {
    const profileName = profileNameById.get(device.profileId ?? '');
    const { customName, model, ip, mac } = device;
    const text = foldText([customName, getDeviceVendor(device), model, profileName, ip].join(' '));
    return terms.every(
      ({ word, macDigits }) =>
        text.includes(word) || (macDigits !== null && mac.replaceAll(':', '').includes(macDigits)),
    );
  });
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'\u2019]/g, '')
    .toLowerCase()
    .replace(NON_ASCII_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter);
}

function getMacDigits(word: string): string | null {
  const isIpFragment = /^\d{0,3}(\.\d{0,3})+$/.test(word);
  const digits = word.replace(/[:.-]/g, '');
  return isIpFragment || digits.length < 2 ? null : digits;
}
