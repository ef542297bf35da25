import { normalizeMac } from '../macAddress';

const MAX_FIRST_LINE_LENGTH = 9;

/** Splits a name into at most two lines between words; text wrapping would split a long word. */
export function splitCaption(name: string): string[] {
  if (normalizeMac(name) === name) {
    return [name.slice(0, MAX_FIRST_LINE_LENGTH), name.slice(MAX_FIRST_LINE_LENGTH)];
  }
  const spaceIndex = Math.max(name.lastIndexOf(' ', MAX_FIRST_LINE_LENGTH), name.indexOf(' '));
  if (name.length <= MAX_FIRST_LINE_LENGTH || spaceIndex === -1) return [name];
  return [name.slice(0, spaceIndex), name.slice(spaceIndex + 1)];
}
