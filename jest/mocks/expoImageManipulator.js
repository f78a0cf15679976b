import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

export const encoder = {
  /** Receives the resize and save options of one encoding, and returns the size of its file. */
  getByteCount: jest.fn(() => 150_000),
  releaseBitmap: jest.fn(),
};

function createImage(size) {
  return {
    release: encoder.releaseBitmap,
    async saveAsync({ format, compress }) {
      const byteCount = encoder.getByteCount({ ...size, format, compress });
      const file = new File(Paths.cache, `${randomUUID()}.jpg`);
      file.create();
      file.write(new Uint8Array(byteCount));
      return { uri: file.uri, base64: 'AAAA'.repeat(Math.ceil(byteCount / 3)) };
    },
  };
}

export const ImageManipulator = {
  manipulate: () => ({
    resize: (size) => ({
      renderAsync: async () => createImage(size),
      release: encoder.releaseBitmap,
    }),
  }),
};
