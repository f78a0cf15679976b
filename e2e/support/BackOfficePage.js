import { expect } from '@playwright/test';

import demoOperator from '../../server/dev/demo/operator.json';
import { createOrder, createPosition } from './api';
import { API_URL } from './environment';

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

/** Drives the back office as an operator would. */
class BackOfficePage {
  constructor(page) {
    this.page = page;
  }

  async openPath(path) {
    await this.page.goto(`${API_URL}/backoffice${path}`);
  }

  async signIn({ username, password } = demoOperator) {
    await this.openPath('/sign-in');
    await this.submitForm('Sign in', { Username: username, Password: password });
  }

  async findRecord(search) {
    await this.submitForm('Search', { 'Phone or order number': String(search) });
  }

  async followLink(name) {
    await this.page.getByRole('link', { name }).first().click();
  }

  async chooseOption(name) {
    await this.page.getByRole('radio', { name }).check();
  }

  async expandCard(name) {
    await this.page.getByRole('heading', { name }).click();
  }

  async submitForm(buttonName, valuesByLabel = {}) {
    const button = this.page.getByRole('button', { name: buttonName, exact: true });
    const form = this.page.locator('form', { has: button });
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await form.getByLabel(label, { exact: true }).fill(value);
    }
    await button.click();
  }
}

/** A fixture without JavaScript, which fails the test if a page breaks its security policy. */
export async function provideBackOffice({ browser }, provide) {
  const context = await browser.newContext({
    viewport: DESKTOP_VIEWPORT,
    javaScriptEnabled: false,
  });
  const violations = [];
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) violations.push(message.text());
  });
  await provide(new BackOfficePage(await context.newPage()));
  await context.close();
  expect(violations).toEqual([]);
}

export function createDistantDelivery({ distanceM, pod, ...options }) {
  const { latitude, longitude } = createPosition(distanceM);
  return createOrder({
    ...options,
    status: 'delivered',
    pod: { capturedPin: { lat: latitude, lng: longitude }, note: 'Road closed', ...pod },
  });
}
