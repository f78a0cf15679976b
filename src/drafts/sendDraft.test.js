import { onlineManager } from '@tanstack/react-query';

import { api, deferReply, listRequestBodies, listRequests } from '../../jest/api';
import {
  addDraft,
  createPodDraft,
  listStatuses,
  photoFiles,
  servePhotoUploads,
  startQueue,
} from '../../jest/drafts';
import { createError, createFix } from '../../jest/factories';

let queue;

function listUploads() {
  return listRequests('post', '/pods/order-1/photos');
}

function listUploadedFileNames() {
  return listUploads().flatMap(({ data }) => data.getAll('photos'));
}

function listDeletedFileNames() {
  return photoFiles.deletePhoto.mock.calls.flat();
}

beforeEach(async () => {
  queue = await startQueue();
});

test('photos upload one at a time', async () => {
  deferReply(api.onPost('/pods/order-1/photos'));

  await addDraft(queue, createPodDraft());

  expect(listUploadedFileNames()).toEqual(['a.jpg']);
});

test('half of the first of two photos is a progress of one quarter', async () => {
  deferReply(api.onPost('/pods/order-1/photos'));
  await addDraft(queue, createPodDraft());

  listUploads()[0].onUploadProgress({ progress: 0.5 });

  expect(queue.getEntries()[0].progress).toBe(0.25);
});

test('a POD has the position and time of its latest photo', async () => {
  const photos = [
    {
      fileName: 'a.jpg',
      takenAt: Date.parse('2027-03-09T05:00:00Z'),
      fix: createFix({ distanceM: 800 }),
    },
    {
      fileName: 'b.jpg',
      takenAt: Date.parse('2027-03-09T05:10:00Z'),
      fix: createFix({ accuracyM: 12 }),
    },
  ];

  await addDraft(queue, { ...createPodDraft(), photos });

  expect(listRequestBodies('post', '/pods/order-1')).toMatchObject([
    {
      capturedPin: { lat: 26.4499, lng: 80.3319 },
      accuracyM: 12,
      capturedAt: '2027-03-09T05:10:00.000Z',
    },
  ]);
});

test('the photo files of an acknowledged POD are deleted', async () => {
  await addDraft(queue, createPodDraft());

  expect(listDeletedFileNames()).toEqual(['a.jpg', 'b.jpg']);
});

test('the photo files of a discarded POD are deleted', async () => {
  onlineManager.setOnline(false);
  await addDraft(queue, createPodDraft());

  await queue.removeDraft('order-1');

  expect(listDeletedFileNames()).toEqual(['a.jpg', 'b.jpg']);
});

test('the photo files of a refused POD are kept', async () => {
  api.onPost('/pods/order-1').reply(409, createError('order_changed'));

  await addDraft(queue, createPodDraft());

  expect(listStatuses(queue)).toEqual(['refused']);
  expect(listDeletedFileNames()).toEqual([]);
});

test('a photo that gets a 413 is not uploaded again', async () => {
  api.onPost('/pods/order-1/photos').reply(413, 'Content Too Large');

  await addDraft(queue, createPodDraft());
  await jest.runAllTimersAsync();

  expect(listUploadedFileNames()).toEqual(['a.jpg']);
});

describe('when the second photo fails to upload', () => {
  beforeEach(async () => {
    servePhotoUploads('b.jpg');
    await addDraft(queue, createPodDraft());
    await jest.runAllTimersAsync();
    servePhotoUploads();
  });

  test('it gets one attempt plus three', () => {
    expect(listUploadedFileNames()).toEqual(['a.jpg', 'b.jpg', 'b.jpg', 'b.jpg', 'b.jpg']);
  });

  test('the POD is not submitted without it', () => {
    expect(listRequests('post', '/pods/order-1')).toEqual([]);
  });

  test('Retry skips the stored photo', async () => {
    api.resetHistory();

    queue.retryDrafts();
    await jest.runAllTimersAsync();

    expect(listUploadedFileNames()).toEqual(['b.jpg']);
  });

  test('a restart skips the stored photo', async () => {
    api.resetHistory();

    await startQueue();

    expect(listUploadedFileNames()).toEqual(['b.jpg']);
  });

  test('the POD is later submitted with both keys', async () => {
    await startQueue();

    expect(listRequestBodies('post', '/pods/order-1')).toMatchObject([
      { photoKeys: ['key-a.jpg', 'key-b.jpg'] },
    ]);
  });
});
