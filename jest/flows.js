// Steps through the screens that several test files share.
import { launchSignedIn } from './app';
import { createDispatchedOrder, DEALER } from './factories';
import { advanceSeconds, fillField, pressButton, pressTab, selectOption } from './interactions';
import { emitFix } from './phone';

export async function completeSteelStep() {
  await selectOption('12 mm');
  await fillField('Quantity', '2,000');
  await pressButton('Next: site');
}

export async function completeSiteStep() {
  await pressButton('Yes, pin here');
  await emitFix();
  await fillField('Delivery address', 'Plot 14, Kidwai Nagar');
  await pressButton('Next: dealer');
}

/** Fills New Request from Home, up to the Send button. */
export async function fillRequest() {
  await pressButton('New Request');
  await completeSteelStep();
  await completeSiteStep();
  await selectOption('Gupta Steel');
}

/** Send ignores a tap that follows the previous one at once. */
export async function sendRequest() {
  await advanceSeconds(1);
  await pressButton('Send request');
}

export function launchWithDispatchedOrder() {
  const orders = [createDispatchedOrder()];
  return launchSignedIn({
    user: DEALER,
    orders,
    dashboard: { awaitingProof: orders, statusCounts: { dispatched: 1 } },
  });
}

export async function openCapturePod() {
  await launchWithDispatchedOrder();
  await pressButton('Capture');
}

/** Takes the options of `createFix`. */
export async function takePhotoAt(fixOptions) {
  await emitFix(fixOptions);
  await pressButton('Take photo');
}

export async function signOut() {
  await pressTab('Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}
