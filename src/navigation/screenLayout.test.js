import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { openCapturePod, takePhotoAt } from '../../jest/flows';
import { pressButton } from '../../jest/interactions';
import { emitPushMessage, pressAndroidBack } from '../../jest/phone';

function openOrderByPush() {
  return emitPushMessage({ data: { orderId: 'order-1' }, wasTapped: true });
}

beforeEach(openCapturePod);

test('a covered screen releases the camera', async () => {
  await openOrderByPush();

  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('an uncovered screen opens the camera again', async () => {
  await openOrderByPush();

  await pressAndroidBack();

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('a covered photo leaves the back button to the screen in front', async () => {
  await takePhotoAt();
  await pressButton('Photo 1 of 1');
  await openOrderByPush();

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Remove and retake' })).toBeOnTheScreen();
});

test('only the screen in front styles the status bar', async () => {
  await openOrderByPush();

  expect(screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.style)).toEqual(['dark']);
});
