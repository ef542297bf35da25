import { z } from 'zod';
import {
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_TEXT_LENGTH,
  MIN_PASSWORD_LENGTH,
  RECOVERY_CODE_LENGTH,
} from '../limits.js';
import { normalizeReadableCode, READABLE_ALPHABET } from '../readableCode.js';
import { isPrintable } from './common.js';

// Zod's default pattern rejects internationalised addresses.
const EMAIL_PATTERN =
  /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

const emailSchema = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .normalize('NFC')
  .min(1, 'Enter your email address.')
  .max(MAX_EMAIL_LENGTH, `Use an address of ${MAX_EMAIL_LENGTH} characters or fewer.`)
  .regex(EMAIL_PATTERN, 'Enter an email address like name@example.com.');

const currentPasswordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `A password has ${MAX_PASSWORD_LENGTH} characters at most.`);

const newPasswordSchema = z
  .string('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);

const displayNameSchema = z
  .string('Enter one name, or leave this empty.')
  .trim()
  .max(MAX_TEXT_LENGTH, `Use ${MAX_TEXT_LENGTH} characters or fewer.`)
  .refine(isPrintable, 'Remove line breaks, tabs and other hidden characters.')
  .default('')
  .transform((name) => (name === '' ? null : name));

const recoveryCodeSchema = z
  .string('Enter your recovery code.')
  .overwrite(normalizeReadableCode)
  .min(1, 'Enter your recovery code.')
  .length(RECOVERY_CODE_LENGTH, `A recovery code has ${RECOVERY_CODE_LENGTH} letters and digits.`)
  .regex(
    new RegExp(`^[${READABLE_ALPHABET}]+$`),
    'A recovery code uses 2 to 9 and A to Z, but never I, L, O or U.',
  );

export const signInFormSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const signUpFormSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const recoveryFormSchema = z.object({
  email: emailSchema,
  recoveryCode: recoveryCodeSchema,
  password: newPasswordSchema,
});

/** The values that a rejected form shows again. Passwords are never sent back. */
export const retainedValuesSchema = z.object({
  displayName: z.string().catch(''),
  email: z.string().catch(''),
  recoveryCode: z.string().catch(''),
});

export type SignInForm = z.infer<typeof signInFormSchema>;
export type SignUpForm = z.infer<typeof signUpFormSchema>;
export type RecoveryForm = z.infer<typeof recoveryFormSchema>;
