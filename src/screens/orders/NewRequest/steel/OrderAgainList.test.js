import { screen } from '@testing-library/react-native';

import { listRequests } from '../../../../../jest/api';
import { launchSignedIn } from '../../../../../jest/app';
import { createOrder } from '../../../../../jest/factories';
import { fillField, pressButton } from '../../../../../jest/interactions';
import { pressAndroidBack } from '../../../../../jest/phone';

describe('a repeated order', () => {
  beforeEach(async () => {
    await launchSignedIn({ orders: [createOrder({ status: 'completed' })] });
    await pressButton('New Request');
    await pressButton('Rebar 12 mm · 2 t');
  });

  test('is not sent by the second tap of a double tap', async () => {
    await pressButton('Send request');

    expect(listRequests('post', '/orders')).toEqual([]);
  });

  test('warns of its old pin when the address changes', async () => {
    await pressAndroidBack();

    await fillField('Delivery address', '16/88 Civil Lines');

    expect(screen.getByText(/The pin is still at “Plot 14, Kidwai Nagar”/)).toBeOnTheScreen();
  });

  test('needs a new pin when the PIN code changes', async () => {
    await pressAndroidBack();
    await fillField('PIN code', '490001');

    await pressButton('Next: dealer');

    expect(screen.getByText('Pin the site: here, or on the map.')).toBeOnTheScreen();
  });
});
