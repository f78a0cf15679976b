import { screen } from '@testing-library/react-native';

import { api, deferReply, listRequestBodies } from '../../../../jest/api';
import { launchSignedIn } from '../../../../jest/app';
import { createFieldError, createOrder, createPage, PRODUCTS } from '../../../../jest/factories';
import {
  completeSiteStep,
  completeSteelStep,
  fillRequest,
  sendRequest,
} from '../../../../jest/flows';
import { fillField, pressButton, selectOption, withinField } from '../../../../jest/interactions';
import { pressAndroidBack } from '../../../../jest/phone';

const EXPECTED_REQUEST = {
  dealerId: 'dealer-1',
  lines: [{ productId: 'product-rebar', spec: '12 mm', quantityKg: 2000 }],
  address: 'Plot 14, Kidwai Nagar',
  pinCode: '208001',
  sitePin: { lat: 26.4499, lng: 80.3319 },
  preferredDate: '2027-03-11',
  projectName: null,
  note: null,
};

beforeEach(() => {
  const createdOrder = createOrder({ id: 'order-2', orderNumber: 1002 });
  api.onPost('/orders').reply(200, createdOrder);
  api.onGet('/orders/order-2').reply(200, createdOrder);
});

describe('an empty form', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await pressButton('New Request');
  });

  test('4.02 tonne of rebar is estimated at 201 points', async () => {
    await selectOption('tonne');

    await fillField('Quantity', '4.02');

    expect(screen.getByText('+201 points')).toBeOnTheScreen();
  });

  test.each([
    ['2,5', /The comma is unclear/],
    ['0', /Enter a quantity above 0/],
    ['1,00,001', /at most 1,00,000 kg/],
  ])('the quantity "%s" gets its message at the field', async (quantity, expectedMessage) => {
    await fillField('Quantity', quantity);

    await pressButton('Next: site');

    expect(withinField('Quantity').getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a second item adds its own rate to the estimate', async () => {
    await selectOption('12 mm');
    await fillField('Quantity', '2000');

    await pressButton('Add another item');
    await selectOption('Wires');
    await fillField('Quantity', '500');

    expect(screen.getByText('+120 points')).toBeOnTheScreen();
  });

  test('Android back leaves without a question', async () => {
    await pressAndroidBack();

    expect(screen.getByText('Namaste, Ramesh')).toBeOnTheScreen();
  });

  test('Android back returns to the previous step with its input', async () => {
    await completeSteelStep();

    await pressAndroidBack();

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2,000');
  });

  test('a PIN code without dealers offers the helpline', async () => {
    api.onGet('/dealers').reply(200, createPage([]));
    await completeSteelStep();
    await fillField('PIN code', '490001');

    await completeSiteStep();

    expect(screen.getByText('No dealer near 490001 yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Helpline/ })).toBeOnTheScreen();
  });

  test('the map of a first order starts in the area of the PIN code', async () => {
    api.onGet('/pin-code-area').reply(200, { center: { lat: 26.46, lng: 80.35 } });
    await completeSteelStep();

    await pressButton('No, use map');

    expect(screen.getByTestId('site-map').props.viewport.center).toEqual({
      lat: 26.46,
      lng: 80.35,
    });
  });

  describe('after typing and Android back', () => {
    beforeEach(async () => {
      await fillField('Quantity', '750');
      await pressAndroidBack();
    });

    test('a second back closes the question and keeps the input', async () => {
      await pressAndroidBack();

      expect(screen.queryByText('Leave without saving?')).not.toBeOnTheScreen();
      expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('750');
    });

    test('Leave returns to Home', async () => {
      await pressButton('Leave');

      expect(screen.getByText('Namaste, Ramesh')).toBeOnTheScreen();
    });
  });
});

test('the estimate uses a rate that has changed since the app started', async () => {
  await launchSignedIn();
  api.onGet('/products').reply(
    200,
    PRODUCTS.map((product) => ({ ...product, pointsPerTonne: 30 })),
  );

  await pressButton('New Request');

  expect(screen.getByText('+30 points')).toBeOnTheScreen();
});

describe('a filled form', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await fillRequest();
  });

  test('is sent as an order', async () => {
    await sendRequest();

    expect(listRequestBodies('post', '/orders')).toEqual([EXPECTED_REQUEST]);
  });

  test('leads to Order Detail', async () => {
    await sendRequest();

    expect(screen.getByRole('heading', { name: 'Order 1002' })).toBeOnTheScreen();
  });

  test('ignores a second tap on Send', async () => {
    deferReply(api.onPost('/orders'));

    await sendRequest();
    await sendRequest();

    expect(listRequestBodies('post', '/orders')).toHaveLength(1);
  });

  test('cannot be left while it is being sent', async () => {
    deferReply(api.onPost('/orders'));
    await sendRequest();

    await pressAndroidBack();

    expect(screen.getByText(/Step 3 of 3/)).toBeOnTheScreen();
  });

  test('returns to the step and field that the server refuses', async () => {
    api.onPost('/orders').reply(422, createFieldError('lines.0.quantityKg', 'too_large', 1500));

    await sendRequest();

    expect(withinField('Quantity').getByText('The maximum is 1,500.')).toBeOnTheScreen();
  });

  test('explains a dealer that the server refuses', async () => {
    api.onPost('/orders').reply(422, createFieldError('dealerId', 'dealer_unavailable'));

    await sendRequest();

    expect(screen.getByText(/This dealer does not take requests/)).toBeOnTheScreen();
  });

  test('needs a new dealer after the PIN code changes', async () => {
    await pressAndroidBack();
    await fillField('PIN code', '490001');
    await pressButton('Next: dealer');

    await sendRequest();

    expect(screen.getByText('Choose a dealer.')).toBeOnTheScreen();
  });
});

describe('Order again', () => {
  async function repeatOrder(status) {
    await launchSignedIn({ orders: [createOrder({ status, preferredDate: '2027-01-05' })] });
    await pressButton('New Request');
    await pressButton('Rebar 12 mm · 2 t');
    await sendRequest();
  }

  test('repeats a completed order for tomorrow in three taps', async () => {
    await repeatOrder('completed');

    expect(listRequestBodies('post', '/orders')).toEqual([EXPECTED_REQUEST]);
  });

  test('asks for a dealer after a decline', async () => {
    await repeatOrder('declined');

    expect(screen.getByText('Choose a dealer.')).toBeOnTheScreen();
  });
});
