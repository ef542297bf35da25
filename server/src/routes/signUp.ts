import type { Router } from 'express';
import { signUpFormSchema } from '../schemas/forms.js';
import type { Services } from '../services/createServices.js';
import { renderRecoveryCodePage } from '../views/pages.js';
import { createFormRouter, createResponseSignal, FormError } from './formRouter.js';

export function createSignUpRouter({ accounts, rateLimits }: Services): Router {
  return createFormRouter('sign-up', async (request, response) => {
    const { authorization } = response.locals;
    const signal = createResponseSignal(response);
    const form = signUpFormSchema.parse(request.body);
    await rateLimits.countSignUp(request.ip);

    const codes = await accounts.signUp(form, {
      codeChallenge: authorization.code_challenge,
      signal,
    });
    if (codes === null) {
      throw new FormError(409, { email: 'This email already has an account. Sign in instead.' });
    }
    response.send(renderRecoveryCodePage('account-created', authorization, codes));
  });
}
