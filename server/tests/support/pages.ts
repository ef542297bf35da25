import { parse } from 'node-html-parser';
import type { Response } from 'supertest';
import { assert } from 'vitest';

export function getElement(page: Response, selector: string) {
  const element = parse(page.text).querySelector(selector);
  assert(element, `The page with status ${page.status} has no element matching ${selector}`);
  return element;
}

export function getText(page: Response, selector: string) {
  return getElement(page, selector).text.trim();
}

export function getFieldValue(page: Response, fieldName: string) {
  return getElement(page, `input[name=${fieldName}]`).getAttribute('value');
}

/** Returns the message that assistive technology associates with the invalid field. */
export function getFieldError(page: Response, fieldName: string) {
  const input = getElement(page, `input[name=${fieldName}][aria-invalid=true]`);
  return getText(page, `#${input.getAttribute('aria-describedby') ?? ''}`);
}

export function getContinueUrl(page: Response) {
  return getElement(page, 'a:contains("Continue")').getAttribute('href');
}

export function getAuthorizationCode(redirectUrl = '') {
  const code = new URL(redirectUrl).searchParams.get('code');
  assert(code, `${redirectUrl} has no code parameter`);
  return code;
}
