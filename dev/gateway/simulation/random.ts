const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const MIX_MULTIPLIER = 0x45d9f3b;
const UINT32_RANGE = 2 ** 32;

// Values depend only on their arguments, so the order of requests never changes a result.

export function deriveSeed(seed: number, key: string): number {
  let hash = FNV_OFFSET_BASIS ^ seed;
  for (let index = 0; index < key.length; index += 1) {
    hash = Math.imul(hash ^ key.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

/** Returns the value in [0, 1) at `index` of the sequence that `seed` selects. */
export function getRandomFraction(seed: number, index: number): number {
  return mixBits(seed ^ mixBits(index)) / UINT32_RANGE;
}

export function pickRandomItem<Item>(items: readonly Item[], seed: number, index: number): Item {
  const item = items[Math.floor(getRandomFraction(seed, index) * items.length)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/** Returns a value in [0, 1) that changes continuously with `position`. */
export function getSmoothNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const weight = (1 - Math.cos((position - index) * Math.PI)) / 2;
  return (
    getRandomFraction(seed, index) * (1 - weight) + getRandomFraction(seed, index + 1) * weight
  );
}

function mixBits(value: number): number {
  const firstRound = Math.imul(value ^ (value >>> 16), MIX_MULTIPLIER);
  const secondRound = Math.imul(firstRound ^ (firstRound >>> 16), MIX_MULTIPLIER);
  return (secondRound ^ (secondRound >>> 16)) >>> 0;
}
