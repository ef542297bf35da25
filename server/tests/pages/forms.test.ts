import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { MAX_FORM_BODY_BYTES } from '../../src/limits.js';
import { AUTHORIZATION_QUERY, PASSWORD } from '../support/fixtures.js';
import { getElement, getFieldError, getFieldValue, getText } from '../support/pages.js';
import { startTestServer } from '../support/testServer.js';

const MARKUP = `"'><b id="injected">text</b>`;
const { client, url } = await startTestServer();
const { email } = await client.signUp();

describe.each([
  { path: '/sign-in', textFields: ['email'], autocomplete: 'current-password' },
  { path: '/sign-up', textFields: ['email', 'displayName'], autocomplete: 'new-password' },
  { path: '/recover', textFields: ['email', 'recoveryCode'], autocomplete: 'new-password' },
])('$path', ({ path, textFields, autocomplete }) => {
  it('identifies its fields to password managers', async () => {
    const page = await client.getPage(path);

    expect(getElement(page, '[type=email]').getAttribute('autocomplete')).toBe('username');
    expect(getElement(page, '[type=password]').getAttribute('autocomplete')).toBe(autocomplete);
  });

  it('carries the authorization request in its URLs and sets no cookie', async () => {
    const page = await client.getPage(path);

    const form = getElement(page, 'form');
    const links = form.querySelectorAll('a').map((link) => link.getAttribute('href'));
    for (const target of [form.getAttribute('action'), ...links]) {
      const { searchParams } = new URL(target ?? '', url);
      expect(Object.fromEntries(searchParams)).toMatchObject(AUTHORIZATION_QUERY);
    }
    expect(page.headers['set-cookie']).toBeUndefined();
  });

  it.each(textFields)('keeps markup in %s as text', async (fieldName) => {
    const page = await client.postForm(path, { [fieldName]: MARKUP });

    expect(getFieldValue(page, fieldName)).toBe(MARKUP);
    expect(page.text).not.toContain('<b id');
  });

  it.each(Object.keys(AUTHORIZATION_QUERY))('renders no markup from %s', async (parameter) => {
    const page = await client.getPage(path, { [parameter]: MARKUP });

    expect(page.type).toBe('text/html');
    expect(page.text).not.toContain('<b id');
  });

  it('explains a link without an authorization request', async () => {
    const page = await request(url).get(path);

    expect(page.status).toBe(400);
    expect(getText(page, 'h1')).toBe('This link doesn’t work');
  });

  it('treats a POST without a body as an empty form', async () => {
    const page = await request(url).post(path).query(AUTHORIZATION_QUERY);

    expect(getFieldError(page, 'email')).toBe('Enter your email address.');
  });

  it('answers a body over the size limit with a page', async () => {
    const page = await client.postForm(path, { email: 'x'.repeat(MAX_FORM_BODY_BYTES) });

    expect(page).toMatchObject({ status: 413, type: 'text/html' });
  });
});

it.each([
  ['redirect_uri', 'trellis://auth/'],
  ['redirect_uri', 'trellis://auth.example.com'],
  ['redirect_uri', 'trellis://auth?next=1'],
  ['redirect_uri', 'other://auth'],
  ['redirect_uri', ['trellis://auth', 'other://auth']],
  ['state', ''],
  ['state', 'x'.repeat(257)],
  ['code_challenge', 'short'],
  ['code_challenge_method', 'plain'],
])('issues no code for %s = %j', async (parameter, value) => {
  const query = { [parameter]: value };

  const page = await client.postForm('/sign-in', { email, password: PASSWORD }, { query });

  expect(page.status).toBe(400);
  expect(page.headers.location).toBeUndefined();
});

it('serves every asset that a page refers to', async () => {
  const head = getElement(await client.getPage('/sign-in'), 'head');
  const assetPaths = head
    .querySelectorAll('link, script')
    .map(({ attributes }) => attributes.href ?? attributes.src ?? '');

  expect(assetPaths).toContainEqual(expect.stringMatching(/inter.*\.woff2$/));
  for (const assetPath of assetPaths) {
    expect((await request(url).get(assetPath)).status, assetPath).toBe(200);
  }
});
