import { randomInt } from 'node:crypto';

/** Omits 0, 1, I, L, O and U, which are mistaken for each other or for V. */
export const READABLE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

export function generateReadableCode(length: number): string {
  return Array.from({ length }, () =>
    READABLE_ALPHABET.charAt(randomInt(READABLE_ALPHABET.length)),
  ).join('');
}

/** Separates groups of four characters with hyphens. */
export function formatReadableCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}

/** Removes the case, width, spacing and punctuation that typing or pasting can introduce. */
export function normalizeReadableCode(typedCode: string): string {
  return typedCode
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{Letter}\p{Number}]/gu, '');
}
