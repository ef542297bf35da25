import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from './Services';

export const random: RandomSource = {
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  createUuid: randomUUID,
};
