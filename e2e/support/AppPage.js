import { expect } from '@playwright/test';

import { createPosition, getSignInCode } from './api';
import { API_PORT } from './environment';

function seedStorage(entries) {
  // A reload must keep what the app has stored since.
  if (localStorage.length > 0) return;
  for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
}

/** Drives the app's browser preview as a user would. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  /** Starts as a fresh install, or signed in as `user`. See dev/README.md for the conditions. */
  async openApp(
    user,
    {
      position = createPosition(0, 12),
      hasCamera = true,
      biometrics = 'no_hardware',
      location,
    } = {},
  ) {
    const context = this.page.context();
    await context.grantPermissions(hasCamera ? ['geolocation', 'camera'] : ['geolocation']);
    await context.setGeolocation(position);
    await context.addInitScript(seedStorage, {
      'dev/api-port': API_PORT,
      'dev/biometrics': biometrics,
      ...(location && { 'dev/location': location }),
      ...(user && {
        'has-launched': 'true',
        language: user.language,
        'secure-store/session-token': user.token,
      }),
    });
    await this.page.goto('/');
  }

  getText(text, options) {
    return this.page.getByText(text, options).filter({ visible: true }).first();
  }

  /** A string must be the whole name; a regular expression may match a part. */
  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getOrderCards() {
    return this.getButton(/Order\s\d+ ·/);
  }

  getBalance(formattedPoints) {
    return this.page
      .getByLabel(`Balance: ${formattedPoints} points`)
      .filter({ visible: true })
      .first();
  }

  async tapButton(name) {
    await this.getButton(name).first().click();
  }

  /** Taps a button that opens a sheet, and waits until the sheet has slid in. */
  async openSheet(buttonName) {
    await this.tapButton(buttonName);
    await expect(this.page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  }

  /** Taps the first card or row that contains `text`. */
  async tapRow(text) {
    await this.page.getByRole('button', { name: text }).first().click();
  }

  async tapOption(text) {
    await this.page.getByRole('radio', { name: text }).first().click();
  }

  async tapTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async fillField(label, text) {
    await this.getField(label).fill(text);
  }

  async pasteCode(code) {
    await this.page.getByTestId('otp_input_0').fill(code);
  }

  async signIn(phone) {
    await this.fillField('Mobile number', phone);
    await this.tapButton('Send Code');
    await expect(this.getText('Enter the 6-digit code')).toBeVisible();
    await this.pasteCode(await getSignInCode(phone));
    await this.tapButton('Verify');
  }

  async openLatestOrder() {
    await this.tapTab('Orders');
    await this.getOrderCards().first().click();
  }

  async fillSteelStep() {
    await this.tapButton('New Request');
    await this.tapOption('12 mm');
    await this.fillField('Quantity', '2,000');
    await this.tapButton('Next: site');
  }

  async fillAddressAndDealer(dealer) {
    await this.fillField('Delivery address', 'Plot 14, Kidwai Nagar');
    await this.tapButton('Next: dealer');
    await this.tapOption(dealer.pinCode);
  }

  /** Fills the three steps of New Request with 2,000 kg of rebar, up to the Send button. */
  async fillRequest(dealer) {
    await this.fillSteelStep();
    await this.tapButton('Yes, pin here');
    await expect(this.getText('Pinned, within 12 m')).toBeVisible();
    await this.fillAddressAndDealer(dealer);
  }

  /** In a browser, expo-camera reports that it is ready before the video has a frame. */
  async tapShutter(label = 'Take photo') {
    await this.page.waitForFunction(
      () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
    );
    await this.tapButton(label);
  }

  async takePhoto(expectedPhotoCount = 1) {
    await this.tapShutter();
    await expect(this.getText(`${expectedPhotoCount} of 3`)).toBeVisible();
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
  }

  /** Waits until the persisted cache holds each of `texts`, and so survives a restart. */
  async waitForCache(...texts) {
    await this.page.waitForFunction(
      (expectedTexts) =>
        expectedTexts.every((text) => localStorage.getItem('query-cache')?.includes(text)),
      texts,
    );
  }

  async stayInBackground(minutes) {
    const setVisibility = (visibilityState) => {
      Object.defineProperty(document, 'visibilityState', {
        value: visibilityState,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    };
    await this.page.evaluate(setVisibility, 'hidden');
    await this.page.clock.setSystemTime(Date.now() + minutes * 60_000);
    await this.page.evaluate(setVisibility, 'visible');
  }
}
