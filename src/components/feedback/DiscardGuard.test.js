import { screen } from '@testing-library/react-native';

import { api } from '../../../jest/api';
import { createFieldError } from '../../../jest/factories';
import { openCapturePod, takePhotoAt } from '../../../jest/flows';
import { pressButton } from '../../../jest/interactions';
import { emitPushMessage, pressAndroidBack } from '../../../jest/phone';

beforeEach(async () => {
  await openCapturePod();
  await takePhotoAt();
});

test('a tapped push that opens Rewards asks before discarding a photo', async () => {
  await emitPushMessage({ data: { type: 'tier_reached' }, wasTapped: true });

  expect(screen.getByText('The photos have not been sent.')).toBeOnTheScreen();
});

test('Android back asks before discarding a photo added to a refused draft', async () => {
  api.onPost('/pods/order-1/photos').reply(422, createFieldError('photos.0', 'invalid_photo'));
  await pressButton('Submit delivery');
  await pressButton('Edit');
  await takePhotoAt();

  await pressAndroidBack();

  expect(screen.getByText('The photos have not been sent.')).toBeOnTheScreen();
});
