import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'draft-photos';

function getPhotoFile(fileName) {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

/**
 * Keeps draft photos outside the purgeable cache directory. Callers store file names, not URIs,
 * because iOS moves the document directory when it updates the app.
 */
export const photoFiles = {
  /** @returns {Promise<string>} The file name of the copy. */
  async savePhoto(sourceUri) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    const fileName = `${randomUUID()}.jpg`;
    await new File(sourceUri).copy(getPhotoFile(fileName));
    return fileName;
  },

  getPhotoUri(fileName) {
    return getPhotoFile(fileName).uri;
  },

  /** Returns the value to append to a FormData. Android rejects a part without `type`. */
  async createUploadPart(fileName) {
    return { uri: getPhotoFile(fileName).uri, name: fileName, type: 'image/jpeg' };
  },

  deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) file.delete();
  },
};
