// Runs axios on React Native's own XMLHttpRequest and FormData, down to the native module.
import { DeviceEventEmitter, NativeModules } from 'react-native';
import NativeXmlHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

import { photoFiles } from '../adapters/photoFiles';

// axios inspects these globals when it loads.
globalThis.XMLHttpRequest = NativeXmlHttpRequest;
globalThis.navigator = { product: 'ReactNative' };
const { apiClient } = require('./apiClient');
const { uploadPodPhoto } = require('./deliveryService');

const onProgress = jest.fn();

async function getNativeRequest() {
  await jest.advanceTimersByTimeAsync(0);
  const [method, url, id, headers, body, , , timeoutMs] =
    NativeModules.Networking.sendRequest.mock.lastCall;
  return { method, url, id, headers: Object.fromEntries(headers), body, timeoutMs };
}

async function uploadPhoto() {
  return uploadPodPhoto('order-1', await photoFiles.createUploadPart('a.jpg'), onProgress);
}

beforeEach(() => {
  apiClient.defaults.baseURL = 'https://api.example';
});

test('a request has a timeout of 15 s', async () => {
  apiClient.get('/me');

  expect((await getNativeRequest()).timeoutMs).toBe(15_000);
});

test('a native timeout becomes a transient timeout error', async () => {
  const responsePromise = apiClient.get('/me');
  const { id } = await getNativeRequest();

  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, 'timed out', true]);

  await expect(responsePromise).rejects.toMatchObject({ code: 'timeout', isTransient: true });
});

test('an upload leaves the Content-Type and its boundary to the native module', async () => {
  uploadPhoto();

  expect((await getNativeRequest()).headers).not.toHaveProperty('content-type');
});

test('an upload sends the file by its URI, as a JPEG part named photos', async () => {
  uploadPhoto();

  expect((await getNativeRequest()).body.formData).toMatchObject([
    {
      uri: 'file:///mock/document/draft-photos/a.jpg',
      headers: [
        ['content-disposition', 'form-data; name="photos"; filename="a.jpg"'],
        ['content-type', 'image/jpeg'],
      ],
    },
  ]);
});

test('an upload has a timeout of 60 s', async () => {
  uploadPhoto();

  expect((await getNativeRequest()).timeoutMs).toBe(60_000);
});

test('an upload reports the fraction that has been sent', async () => {
  uploadPhoto();
  const { id } = await getNativeRequest();

  DeviceEventEmitter.emit('didSendNetworkData', [id, 50_000, 200_000]);

  expect(onProgress).toHaveBeenLastCalledWith(0.25);
});
