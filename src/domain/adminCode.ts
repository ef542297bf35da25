const ADMIN_CODE_LENGTH = 8;

export type AdminCodeError = 'invalid_character' | 'wrong_length';

/** Removes spaces and dashes, the typographic dashes of smart punctuation included. */
export function normalizeAdminCode(input: string): string {
  return input.replace(/[\s\u2010-\u2015\u2212-]/g, '').toUpperCase();
}

export function validateAdminCode(input: string): AdminCodeError | null {
  const adminCode = normalizeAdminCode(input);
  if (/[^A-Z0-9]/.test(adminCode)) return 'invalid_character';
  return adminCode.length === ADMIN_CODE_LENGTH ? null : 'wrong_length';
}
