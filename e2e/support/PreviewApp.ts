import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { PREVIEW_SETTINGS_KEY, type PreviewSettings } from '../../dev/fakes/previewSettings';
import type { FakeGateway } from '../../dev/gateway/FakeGateway';

/** The steps that many end-to-end tests share. */
export class PreviewApp {
  readonly login = {
    email: `owner-${randomUUID().slice(0, 8)}@example.com`,
    password: randomUUID(),
  };
  /** The simulated phone. Changes apply at the next `launchApp`. */
  readonly settings: Partial<PreviewSettings>;

  constructor(
    private readonly page: Page,
    private readonly gateway: FakeGateway,
  ) {
    this.settings = {
      backendUrl: process.env.E2E_BACKEND_URL,
      gatewayHosts: [gateway.lanHost],
      labelHost: gateway.lanHost,
      discoveryDelayMs: 0,
    };
  }

  /** Starts the app, or restarts it with its storage intact. */
  async launchApp() {
    const entry = { key: PREVIEW_SETTINGS_KEY, value: JSON.stringify(this.settings) };
    await this.page.addInitScript(({ key, value }) => localStorage.setItem(key, value), entry);
    await this.page.goto('/');
  }

  async createAccount() {
    await this.pressButton('Sign in');
    await this.page.getByRole('link', { name: 'Create an account' }).click();
    await this.page.getByLabel('Name (optional)').fill('Test owner');
    await this.page.getByLabel('Email').fill(this.login.email);
    await this.page.getByLabel('Password', { exact: true }).fill(this.login.password);
    await this.pressButton('Create account');
    await this.getText('Continue').click();
  }

  async enterAdminCode() {
    await this.page.getByRole('textbox', { name: 'Admin code' }).fill(this.gateway.adminCode);
    await this.pressButton('Pair gateway');
  }

  /** From a new install to the live map. */
  async openHome() {
    await this.launchApp();
    await this.createAccount();
    await this.enterAdminCode();
    await expect(this.getText(/devices? online$/)).toBeVisible();
  }

  /** Fills the live charts by polling through 2 minutes of the gateway's time. */
  async fillTrafficHistory() {
    for (let pollIndex = 0; pollIndex < 24; pollIndex += 1) {
      this.gateway.controls.advanceClock(5_000);
      const response = this.page.waitForResponse('**/api/v1/devices');
      await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
      await response;
    }
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Matches the whole text, on the current screen or sheet only. */
  getText(text: string | RegExp) {
    const currentLayer = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(currentLayer).filter({ visible: true });
  }
}
