import { screen } from '@testing-library/react-native';

import { adapters } from '../../jest/adapters';
import { serveAccount } from '../../jest/api';
import { launchSignedOut, restartApp, signInWithCode } from '../../jest/app';
import { ARCHITECT } from '../../jest/factories';
import { signOut } from '../../jest/flows';
import {
  fillField,
  performAction,
  pressButton,
  pressTab,
  toggleSwitch,
} from '../../jest/interactions';
import { leaveAppFor, pressAndroidBack, setAppState } from '../../jest/phone';

const OFFER_TITLE = 'Lock app with fingerprint or face?';
const UNLOCK_TITLE = 'Welcome back, Ramesh';
const HOME_TITLE = 'Namaste, Ramesh';

async function signInWithAvailability(availability) {
  adapters.biometrics.getAvailability.mockResolvedValue(availability);
  await launchSignedOut();
  await signInWithCode();
}

function setPromptResult(result) {
  adapters.biometrics.showPrompt.mockResolvedValue(result);
}

test('a skipped offer is not made again', async () => {
  await signInWithAvailability('available');
  await pressButton('Skip');

  await restartApp();

  expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
});

test('a failed prompt leaves the offer open', async () => {
  await signInWithAvailability('available');
  setPromptResult('failure');

  await pressButton('Yes');

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

test('a phone without biometrics gets no offer', async () => {
  await signInWithAvailability('no_hardware');

  expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
});

test('Profile says why a phone without biometrics has no lock', async () => {
  await signInWithAvailability('no_hardware');

  await pressTab('Profile');

  expect(screen.getByText('This phone has no fingerprint or face sensor.')).toBeOnTheScreen();
});

describe('with the lock on', () => {
  beforeEach(async () => {
    await signInWithAvailability('available');
    await pressButton('Yes');
    adapters.biometrics.showPrompt.mockClear();
    setPromptResult('failure');
  });

  test('a cold start hides the screen behind Unlock', async () => {
    await restartApp();

    expect(screen.getByText(UNLOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(HOME_TITLE)).not.toBeOnTheScreen();
  });

  test('299 s in the background does not lock the app', async () => {
    await leaveAppFor(299);

    expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
  });

  test('301 s in the background locks the app', async () => {
    await leaveAppFor(301);

    expect(screen.getByText(UNLOCK_TITLE)).toBeOnTheScreen();
  });

  test('setting the clock back locks the app', async () => {
    await leaveAppFor(-3600);

    expect(screen.getByText(UNLOCK_TITLE)).toBeOnTheScreen();
  });

  test('unlocking returns to the unsaved input', async () => {
    await pressButton('New Request');
    await fillField('Quantity', '750');
    await leaveAppFor(360);
    setPromptResult('success');

    await pressButton('Unlock');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('750');
  });

  test('Android back does not reach the screen behind the lock', async () => {
    await pressButton('New Request');
    await leaveAppFor(360);

    await pressAndroidBack();

    setPromptResult('success');
    await pressButton('Unlock');
    expect(screen.getByLabelText('Quantity')).toBeOnTheScreen();
  });

  test('a prompt that makes the app inactive, then active, is shown once', async () => {
    let finishPrompt;
    adapters.biometrics.showPrompt.mockReturnValue(
      new Promise((resolve) => {
        finishPrompt = resolve;
      }),
    );
    await leaveAppFor(360);

    await setAppState('inactive');
    await performAction(() => finishPrompt('success'));
    await setAppState('active');

    expect(adapters.biometrics.showPrompt).toHaveBeenCalledTimes(1);
    expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
  });

  test('three failures show code sign-in', async () => {
    await leaveAppFor(360);

    await pressButton('Unlock');
    await pressButton('Unlock');

    expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
  });

  test('the failure count survives a restart', async () => {
    await leaveAppFor(360);

    await restartApp();

    expect(screen.getByText('Not recognised. 1 try left.')).toBeOnTheScreen();
  });

  test('a prompt that the system cancelled is not a failure', async () => {
    adapters.biometrics.showPrompt.mockResolvedValueOnce('interrupted');
    await leaveAppFor(360);

    await pressButton('Unlock');

    expect(screen.getByText('Not recognised. 2 tries left.')).toBeOnTheScreen();
  });

  test('a lockout or a removed enrolment ends the session at once', async () => {
    setPromptResult('unavailable');

    await leaveAppFor(360);

    expect(await adapters.secureStore.getItemAsync('session-token')).toBeNull();
  });

  test('code sign-in resets the failure count', async () => {
    adapters.biometrics.showPrompt.mockResolvedValueOnce('unavailable');
    await leaveAppFor(360);
    await signInWithCode();

    await leaveAppFor(360);

    expect(screen.getByText('Not recognised. 2 tries left.')).toBeOnTheScreen();
  });

  test('turning the lock off in Profile lasts past a restart', async () => {
    await pressTab('Profile');
    await toggleSwitch('Fingerprint or face lock');

    await restartApp();

    expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
  });

  test('another user of the phone gets an offer of their own', async () => {
    await signOut();
    serveAccount({ user: ARCHITECT });

    await signInWithCode();

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });
});
