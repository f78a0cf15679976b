import { File, Paths } from 'expo-file-system';

import { clearCacheDirectory } from '../../jest/files';
import { photoFiles } from './photoFiles';

function saveCachedPhoto(content = 'jpeg bytes') {
  const cachedFile = new File(Paths.cache, 'camera.jpg');
  cachedFile.create({ overwrite: true });
  cachedFile.write(content);
  return photoFiles.savePhoto(cachedFile.uri);
}

function openPhoto(fileName) {
  return new File(photoFiles.getPhotoUri(fileName));
}

test('a saved photo survives a cleared cache directory', async () => {
  const fileName = await saveCachedPhoto();

  clearCacheDirectory();

  expect(await openPhoto(fileName).text()).toBe('jpeg bytes');
});

test('a saved photo is named without its directory, which iOS moves in an update', async () => {
  expect(await saveCachedPhoto()).toMatch(/^[\w-]+\.jpg$/);
});

test('a second photo does not overwrite the first', async () => {
  const fileName = await saveCachedPhoto('first');

  await saveCachedPhoto('second');

  expect(await openPhoto(fileName).text()).toBe('first');
});

test('an upload part has a URI, a name and a type', async () => {
  expect(await photoFiles.createUploadPart('a.jpg')).toEqual({
    uri: 'file:///mock/document/draft-photos/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('a deleted photo no longer exists', async () => {
  const fileName = await saveCachedPhoto();

  photoFiles.deletePhoto(fileName);

  expect(openPhoto(fileName).exists).toBe(false);
});

test('deleting a missing photo is not an error', () => {
  expect(() => photoFiles.deletePhoto('missing.jpg')).not.toThrow();
});
