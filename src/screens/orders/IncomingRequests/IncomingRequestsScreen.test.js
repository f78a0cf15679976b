import { fireEvent, screen } from '@testing-library/react-native';

import { api, deferReply, listRequests } from '../../../../jest/api';
import { launchSignedIn } from '../../../../jest/app';
import { createIncomingOrder, DEALER } from '../../../../jest/factories';
import {
  advanceSeconds,
  performAction,
  pressButton,
  pressTab,
} from '../../../../jest/interactions';

describe('after accepting the first of two requests on a stalled connection', () => {
  beforeEach(async () => {
    const orders = [
      createIncomingOrder(),
      createIncomingOrder({ id: 'order-2', orderNumber: 1002 }),
    ];
    api.onPost('/orders/order-1/accept').reply(200, { ...orders[0], status: 'accepted' });
    await launchSignedIn({ user: DEALER, orders });
    await pressTab('Requests');
    await advanceSeconds(1);
    deferReply(api.onGet('/orders'));
    await performAction(() =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Accept' })[0]),
    );
  });

  test('only the second is still offered', () => {
    expect(screen.getAllByRole('button', { name: 'Accept' })).toHaveLength(1);
  });

  test('the second tap of a double tap does not accept the second', async () => {
    await pressButton('Accept');

    expect(listRequests('post', '/orders/order-2/accept')).toEqual([]);
  });
});
