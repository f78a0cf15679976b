import { fireEvent, screen } from '@testing-library/react-native';

import { api, listRequestBodies, listRequests, serveAccount, serveDashboard } from '../../jest/api';
import {
  launchApp,
  launchSignedOut,
  pasteCode,
  requestCode,
  restartApp,
  signInWithCode,
} from '../../jest/app';
import { createError, createFieldError, MISTRI } from '../../jest/factories';
import {
  advanceSeconds,
  fillField,
  pressButton,
  selectOption,
  withinField,
} from '../../jest/interactions';
import { leaveAppFor } from '../../jest/phone';

function listCodeCells() {
  return screen.getAllByLabelText('Code digit').map((cell) => cell.props.value);
}

test('the language picked on first launch is kept after a restart', async () => {
  await launchApp();
  await selectOption('हिन्दी');
  await pressButton('आगे बढ़ें');

  await restartApp();

  expect(screen.getByLabelText('मोबाइल नंबर')).toBeOnTheScreen();
});

test('after sign-in, the language of the profile replaces that of the phone', async () => {
  await launchSignedOut();
  serveAccount({ user: { ...MISTRI, language: 'hi' } });

  await signInWithCode();

  expect(screen.getByRole('tab', { name: 'ऑर्डर' })).toBeOnTheScreen();
});

describe('Phone Entry', () => {
  beforeEach(launchSignedOut);

  test('a pasted number is sent in E.164 format, with the language', async () => {
    await requestCode('091234-56789');

    expect(listRequestBodies('post', '/auth/code')).toEqual([
      { phone: '+919123456789', language: 'en' },
    ]);
  });

  test('eleven digits are refused, not cut', async () => {
    await requestCode('91234567890');

    expect(screen.getByLabelText('Mobile number')).not.toHaveProp('maxLength');
    expect(withinField('Mobile number').getByText(/Enter a 10-digit/)).toBeOnTheScreen();
  });

  test('a 429 shows the lock message', async () => {
    api.onPost('/auth/code').reply(429, createError('phone_locked', { retryAfterSeconds: 900 }));

    await requestCode();

    expect(screen.getByText(/This number is locked for 15 min/)).toBeOnTheScreen();
  });

  test('a timeout gives its cause and offers Retry', async () => {
    api.onPost('/auth/code').timeout();

    await requestCode();

    expect(screen.getByText('The network is too slow. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  test('a code that was sent moments ago leads on to Code Entry', async () => {
    api
      .onPost('/auth/code')
      .reply(429, createError('code_resend_too_soon', { retryAfterSeconds: 12 }));

    await requestCode();

    expect(screen.getByText('Send again in 0:12')).toBeOnTheScreen();
  });
});

describe('Code Entry', () => {
  beforeEach(async () => {
    await launchSignedOut();
    await requestCode();
  });

  test.each(['047593', '०४७५९३'])('pasting %s fills six cells and keeps the zero', async (code) => {
    await pasteCode(code);

    expect(listCodeCells()).toEqual(['0', '4', '7', '5', '9', '3']);
  });

  test('Devanagari digits typed cell by cell are sent as ASCII digits', async () => {
    [...'०४७५९३'].forEach((digit, index) =>
      fireEvent.changeText(screen.getAllByLabelText('Code digit')[index], digit),
    );

    await pressButton('Verify');

    expect(listRequestBodies('post', '/auth/verify')).toEqual([
      { phone: '+919123456789', code: '047593' },
    ]);
  });

  test('a wrong code shows the tries left', async () => {
    api.onPost('/auth/verify').reply(400, createError('code_incorrect', { attemptsLeft: 4 }));
    await pasteCode('111111');

    await pressButton('Verify');

    expect(screen.getByText('Wrong code. 4 tries left.')).toBeOnTheScreen();
  });

  test('the resend timer counts the time spent in the messages app', async () => {
    await leaveAppFor(29);
    await advanceSeconds(1);

    await pressButton('Send again');

    expect(listRequests('post', '/auth/code')).toHaveLength(2);
  });
});

describe('Role Setup', () => {
  async function saveProfile(role) {
    await selectOption(role);
    await fillField('Full name', 'Ramesh Kumar');
    await fillField('PIN code', '२०८००१');
    await fillField('City', 'Kanpur');
    await pressButton('Save');
  }

  beforeEach(async () => {
    await launchSignedOut();
    api.onGet('/me').reply(403, createError('profile_required'));
    api.onPost('/me').reply(200, MISTRI);
    serveDashboard({ hasOrders: false });
    await signInWithCode();
  });

  test('a new mistri reaches an empty Home', async () => {
    await saveProfile('Mistri');

    expect(screen.getByLabelText('Balance: 0 points')).toBeOnTheScreen();
    expect(screen.getByText('No orders yet')).toBeOnTheScreen();
  });

  test('a Devanagari PIN code is sent as ASCII digits', async () => {
    await saveProfile('Mistri');

    expect(listRequestBodies('post', '/me')).toEqual([
      { role: 'mistri', name: 'Ramesh Kumar', pinCode: '208001', city: 'Kanpur', language: 'en' },
    ]);
  });

  test('a dealer must give a business name', async () => {
    await saveProfile('Dealer');

    expect(withinField('Business name').getByText('Enter your business name.')).toBeOnTheScreen();
  });

  test('a field error of the server appears at its field', async () => {
    api.onPost('/me').reply(422, createFieldError('city', 'too_long', 5));

    await saveProfile('Mistri');

    expect(withinField('City').getByText('Use at most 5 characters.')).toBeOnTheScreen();
  });

  test('an abandoned setup resumes after a restart', async () => {
    await restartApp();

    expect(screen.getByText('About you')).toBeOnTheScreen();
  });
});
