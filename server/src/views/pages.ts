import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { MIN_PASSWORD_LENGTH } from '../limits.js';
import { buildRedirectUrl, type AuthorizationRequest } from '../schemas/authorizationRequest.js';
import type { IssuedCodes } from '../services/accounts.js';

export type FormName = 'sign-in' | 'sign-up' | 'recover';
type FieldName = 'displayName' | 'email' | 'password' | 'recoveryCode';
/** `form` holds an error that belongs to no single field. */
export type FormErrors = Partial<Record<FieldName | 'form', string>>;

interface FormState {
  values: Partial<Record<FieldName, string>>;
  errors: FormErrors;
}

const TEMPLATES_DIRECTORY = fileURLToPath(new URL('../../templates', import.meta.url));
const eta = new Eta({ views: TEMPLATES_DIRECTORY, cache: true, autoTrim: false });

export function renderFormPage(
  formName: FormName,
  authorization: AuthorizationRequest,
  state: FormState = { values: {}, errors: {} },
): string {
  const query = new URLSearchParams(authorization).toString();
  return eta.render(formName, { ...state, query, minPasswordLength: MIN_PASSWORD_LENGTH });
}

export function renderRecoveryCodePage(
  templateName: 'account-created' | 'password-changed',
  authorization: AuthorizationRequest,
  { authorizationCode, recoveryCode }: IssuedCodes,
): string {
  const continueUrl = buildRedirectUrl(authorization, authorizationCode);
  return eta.render(templateName, { recoveryCode, continueUrl });
}

export function renderErrorPage(status: number): string {
  if (status >= 500) return eta.render('unavailable', {});
  if (status === 413) return eta.render('form-too-large', {});
  return eta.render('invalid-link', {});
}
