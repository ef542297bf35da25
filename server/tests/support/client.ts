import { randomBytes, randomUUID } from 'node:crypto';
import request from 'supertest';
import { expect } from 'vitest';
import { sessionSchema } from '../../src/schemas/session.js';
import { expectDocumentedResponse, type HttpMethod } from './contract.js';
import { AUTHORIZATION_QUERY, CODE_VERIFIER, PASSWORD } from './fixtures.js';
import { getAuthorizationCode, getContinueUrl, getText } from './pages.js';

interface ApiOptions {
  token?: string;
  body?: object | string;
  headers?: Record<string, string>;
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** An X-Forwarded-For value from the IPv6 documentation range, with a /64 of its own. */
export function generateClientAddress() {
  return `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;
}

export function createClient(baseUrl: string) {
  /** Every response is checked against openapi.json. */
  async function callApi(method: HttpMethod, path: string, options: ApiOptions = {}) {
    const agent = request(baseUrl);
    const pendingRequest = agent[method](path)
      .type('json')
      .set(options.headers ?? {});
    if (options.token) pendingRequest.auth(options.token, { type: 'bearer' });
    const response = await pendingRequest.send(options.body);
    expectDocumentedResponse(method, path, response);
    return response;
  }

  function getPage(path: string, query = {}) {
    return request(baseUrl)
      .get(path)
      .query({ ...AUTHORIZATION_QUERY, ...query });
  }

  function postForm(
    path: string,
    fields: object,
    { query = {}, address = generateClientAddress() } = {},
  ) {
    return request(baseUrl)
      .post(path)
      .query({ ...AUTHORIZATION_QUERY, ...query })
      .set('X-Forwarded-For', address)
      .type('form')
      .send(fields);
  }

  function exchangeCode(code: string, codeVerifier = CODE_VERIFIER) {
    return callApi('post', '/session', { body: { code, codeVerifier } });
  }

  async function requestCode(email: string, password = PASSWORD) {
    const response = await postForm('/sign-in', { email, password });
    expect(response.status).toBe(303);
    return getAuthorizationCode(response.headers.location);
  }

  async function requestToken(code: string) {
    return sessionSchema.parse((await exchangeCode(code)).body).token;
  }

  async function signIn(email: string, password = PASSWORD) {
    return requestToken(await requestCode(email, password));
  }

  async function signUp({ email = generateEmail(), password = PASSWORD, displayName = '' } = {}) {
    const page = await postForm('/sign-up', { email, password, displayName });
    const token = await requestToken(getAuthorizationCode(getContinueUrl(page)));
    return { email, token, recoveryCode: getText(page, '#recovery-code') };
  }

  return { callApi, getPage, postForm, exchangeCode, requestCode, signIn, signUp };
}
