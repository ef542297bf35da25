import type { Router } from 'express';
import { buildRedirectUrl } from '../schemas/authorizationRequest.js';
import { signInFormSchema } from '../schemas/forms.js';
import type { Services } from '../services/createServices.js';
import { createFormRouter, FormError } from './formRouter.js';

export function createSignInRouter({ accounts, rateLimits }: Services): Router {
  return createFormRouter('sign-in', async (request, response) => {
    const { authorization } = response.locals;
    const form = signInFormSchema.parse(request.body);

    const code = await rateLimits.limitSignIn(request.ip, form.email, () =>
      accounts.signIn(form, authorization.code_challenge),
    );
    if (code === null) {
      throw new FormError(400, {
        form: 'That email and password don’t match. Check both and try again.',
      });
    }
    response.redirect(303, buildRedirectUrl(authorization, code));
  });
}
