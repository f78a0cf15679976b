import { randomUUID } from 'expo-crypto';

async function fetchBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

function readDataUrl(blob) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

/** Keeps draft photos in localStorage as data URLs. */
export const photoFiles = {
  async savePhoto(sourceUri) {
    const fileName = `${randomUUID()}.jpg`;
    localStorage.setItem(`photo-files/${fileName}`, await readDataUrl(await fetchBlob(sourceUri)));
    return fileName;
  },

  getPhotoUri(fileName) {
    return localStorage.getItem(`photo-files/${fileName}`);
  },

  async createUploadPart(fileName) {
    return new File([await fetchBlob(photoFiles.getPhotoUri(fileName))], fileName, {
      type: 'image/jpeg',
    });
  },

  deletePhoto(fileName) {
    localStorage.removeItem(`photo-files/${fileName}`);
  },
};
