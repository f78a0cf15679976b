import { focusManager, onlineManager } from '@tanstack/react-query';

import { DraftQueue } from '../src/drafts/DraftQueue';
import { api } from './api';
import { createDispatchedOrder, createFix, createOrder } from './factories';

export const onSent = jest.fn();

export const photoFiles = {
  createUploadPart: jest.fn(async (fileName) => fileName),
  deletePhoto: jest.fn(),
};

let stopSending;

beforeEach(() => {
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  api.onPost('/orders').reply(200, createOrder());
  api.onPost('/pods/order-1').reply(200, createDispatchedOrder({ status: 'delivered' }));
  servePhotoUploads();
});

afterEach(() => stopQueue());

/** Stores the photo "a.jpg" under the key "key-a.jpg". The upload of `failingFileName` gets a 503. */
export function servePhotoUploads(failingFileName) {
  api.onPost('/pods/order-1/photos').reply(({ data }) => {
    const [fileName] = data.getAll('photos');
    return fileName === failingFileName ? [503] : [200, { photoKeys: [`key-${fileName}`] }];
  });
}

export function stopQueue() {
  stopSending?.();
}

/** Stops the previous queue, as a restart or a sign-out does, and starts one for `userId`. */
export async function startQueue(userId = 'user-a') {
  stopQueue();
  const queue = new DraftQueue({ userId, photoFiles, onSent });
  stopSending = queue.startSending();
  await jest.advanceTimersByTimeAsync(0);
  return queue;
}

/** Adds `draft` and lets the queue make its first attempt. */
export async function addDraft(queue, draft) {
  await queue.addDraft(draft);
  await jest.advanceTimersByTimeAsync(1);
}

export async function restoreConnection() {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await jest.runAllTimersAsync();
}

export function listStatuses(queue) {
  return queue.getEntries().map(({ status }) => status);
}

export function createRequestDraft(id = 'key-1') {
  return { id, kind: 'request', request: { dealerId: 'dealer-1' } };
}

export function createPodDraft(fileNames = ['a.jpg', 'b.jpg']) {
  return {
    id: 'order-1',
    kind: 'pod',
    order: createDispatchedOrder(),
    photos: fileNames.map((fileName) => ({ fileName, takenAt: Date.now(), fix: createFix() })),
    note: '',
  };
}
