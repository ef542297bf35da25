import type { Router } from 'express';
import { recoveryFormSchema } from '../schemas/forms.js';
import type { Services } from '../services/createServices.js';
import { renderRecoveryCodePage } from '../views/pages.js';
import { createFormRouter, createResponseSignal, FormError } from './formRouter.js';

export function createRecoveryRouter({ accounts, rateLimits }: Services): Router {
  return createFormRouter('recover', async (request, response) => {
    const { authorization } = response.locals;
    const signal = createResponseSignal(response);
    const form = recoveryFormSchema.parse(request.body);
    await rateLimits.countRecovery(request.ip);

    const codes = await accounts.resetPassword(form, {
      codeChallenge: authorization.code_challenge,
      signal,
    });
    if (codes === null) {
      throw new FormError(400, {
        form: 'That email and recovery code don’t match. Each code works once, so use your newest.',
      });
    }
    response.send(renderRecoveryCodePage('password-changed', authorization, codes));
  });
}
