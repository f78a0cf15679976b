import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_PHOTO_BYTES = 300_000;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

// Tried in order until the photo fits. At the last, even random noise fits.
const ENCODINGS = [
  { maxSide: 1280, compress: 0.6 },
  { maxSide: 1024, compress: 0.5 },
  { maxSide: 720, compress: 0.3 },
];

async function encodePhoto({ uri, width, height }, { maxSide, compress }) {
  const size =
    width >= height ? { width: Math.min(width, maxSide) } : { height: Math.min(height, maxSide) };
  const context = ImageManipulator.manipulate(uri).resize(size);
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
  // Bitmaps are native memory, which garbage collection frees too late for a cheap phone.
  context.release();
  image.release();
  return { uri: result.uri, byteCount: result.base64.length * BYTES_PER_BASE64_CHARACTER };
}

/** @returns {Promise<string>} The URI of a JPEG copy of `picture` of at most 300 KB. */
export async function downsizePhoto(picture) {
  let photo;
  for (const encoding of ENCODINGS) {
    photo = await encodePhoto(picture, encoding);
    if (photo.byteCount <= MAX_PHOTO_BYTES) break;
  }
  return photo.uri;
}
