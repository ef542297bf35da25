import { Router, type Request } from 'express';
import { z } from 'zod';
import { RateLimitError } from '../errors.js';
import type { PageResponse } from '../middleware/authorizationRequest.js';
import { retainedValuesSchema } from '../schemas/forms.js';
import { renderFormPage, type FormErrors, type FormName } from '../views/pages.js';

const MINUTE_SECONDS = 60;

/** A rejected submission. The form is shown again with `errors`. */
export class FormError extends Error {
  constructor(
    readonly status: number,
    readonly errors: FormErrors,
    readonly headers: Record<string, string> = {},
  ) {
    super(`The form was rejected with status ${status}.`);
  }
}

function convertToFormError(error: unknown): FormError | null {
  if (error instanceof FormError) return error;
  if (error instanceof z.ZodError) {
    // Reversed so that the first issue of each field takes precedence.
    const entries = error.issues.map((issue) => [String(issue.path[0]), issue.message] as const);
    return new FormError(400, Object.fromEntries(entries.toReversed()));
  }
  if (error instanceof RateLimitError) {
    const minuteCount = Math.ceil(error.retryAfterSeconds / MINUTE_SECONDS);
    const delay = new Intl.RelativeTimeFormat('en').format(minuteCount, 'minute');
    return new FormError(429, { form: `Too many attempts. Try again ${delay}.` }, error.headers);
  }
  return null;
}

/** Aborts when the deadline has answered the request or the client has disconnected. */
export function createResponseSignal(response: PageResponse): AbortSignal {
  const controller = new AbortController();
  response.on('close', () => controller.abort());
  return controller.signal;
}

/** Serves a form on GET and passes POST to `handleSubmission`, whose refusals appear inline. */
export function createFormRouter(
  formName: FormName,
  handleSubmission: (request: Request, response: PageResponse) => Promise<void>,
): Router {
  const router = Router();

  router.get('/', (_request, response: PageResponse) => {
    response.send(renderFormPage(formName, response.locals.authorization));
  });

  router.post('/', async (request, response: PageResponse) => {
    request.body ??= {};
    try {
      await handleSubmission(request, response);
    } catch (error) {
      const formError = convertToFormError(error);
      if (formError === null) throw error;

      const { status, headers, errors } = formError;
      const values = retainedValuesSchema.parse(request.body);
      const page = renderFormPage(formName, response.locals.authorization, { values, errors });
      response.status(status).set(headers).send(page);
    }
  });

  return router;
}
