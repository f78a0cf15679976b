import { File } from 'expo-file-system';

import { encoder } from '../../../../jest/mocks/expoImageManipulator';
import { downsizePhoto } from './downsizePhoto';

function listEncodings() {
  return encoder.getByteCount.mock.calls.flat();
}

function downsizePicture(width = 4000, height = 3000) {
  return downsizePhoto({ uri: 'file:///camera.jpg', width, height });
}

test.each([
  [4000, 3000, { width: 1280 }],
  [3000, 4000, { height: 1280 }],
  [640, 480, { width: 640 }],
])('a picture of %d × %d becomes a JPEG with %j', async (width, height, expectedSize) => {
  await downsizePicture(width, height);

  expect(listEncodings()).toEqual([{ ...expectedSize, format: 'jpeg', compress: 0.6 }]);
});

test('a photo of exactly 300 KB is kept', async () => {
  encoder.getByteCount.mockReturnValueOnce(300_000);

  expect(new File(await downsizePicture()).size).toBe(300_000);
});

test('a photo above 300 KB is replaced by a smaller one', async () => {
  encoder.getByteCount.mockReturnValueOnce(300_001).mockReturnValueOnce(190_000);

  expect(new File(await downsizePicture()).size).toBe(190_000);
});

test('each further encoding lowers the size and the quality', async () => {
  encoder.getByteCount.mockReturnValueOnce(700_000).mockReturnValueOnce(400_000);

  await downsizePicture();

  expect(listEncodings()).toMatchObject([
    { width: 1280, compress: 0.6 },
    { width: 1024, compress: 0.5 },
    { width: 720, compress: 0.3 },
  ]);
});

test('the source bitmap and the resized bitmap are released', async () => {
  await downsizePicture();

  expect(encoder.releaseBitmap).toHaveBeenCalledTimes(2);
});
