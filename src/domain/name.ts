export const MAX_NAME_LENGTH = 32;

export type NameError = 'empty' | 'too_long';

// On Hermes, `localeCompare` builds a new collator on every call.
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Trims the name of a device, node, profile or schedule and joins pasted lines. */
export function normalizeName(input: string): string {
  return input.trim().replace(/\s*[\t\r\n]\s*/g, ' ');
}

/** The length is counted in Unicode code points, after `normalizeName`. */
export function validateName(input: string): NameError | null {
  const codePointCount = [...normalizeName(input)].length;
  if (codePointCount === 0) return 'empty';
  return codePointCount > MAX_NAME_LENGTH ? 'too_long' : null;
}

export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}
