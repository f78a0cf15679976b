import { onlineManager } from '@tanstack/react-query';

import { api, deferReply, listIdempotencyKeys } from '../../jest/api';
import {
  addDraft,
  createPodDraft,
  createRequestDraft,
  onSent,
  restoreConnection,
  startQueue,
  stopQueue,
} from '../../jest/drafts';
import { createError, createOrder } from '../../jest/factories';
import { readDrafts } from './draftStorage';

let queue;

beforeEach(async () => {
  queue = await startQueue();
});

describe('after a 401', () => {
  beforeEach(async () => {
    api.onPost('/orders').reply(401, createError('unauthorized'));
    await addDraft(queue, createRequestDraft());
    api.onPost('/orders').reply(200, createOrder());
    api.resetHistory();
  });

  test('another user does not see the draft', async () => {
    onlineManager.setOnline(false);

    const otherQueue = await startQueue('user-b');

    expect(otherQueue.getEntries()).toEqual([]);
  });

  test('another user does not send the draft', async () => {
    await startQueue('user-b');

    await restoreConnection();

    expect(api.history.post).toEqual([]);
  });

  test('the deletion of another account keeps the draft', async () => {
    const otherQueue = await startQueue('user-b');

    await otherQueue.removeAllDrafts();

    expect(await readDrafts('user-a')).toHaveLength(1);
  });

  test('the draft is sent when its author returns', async () => {
    await startQueue('user-b');

    await startQueue('user-a');

    expect(listIdempotencyKeys('/orders')).toEqual(['key-1']);
  });
});

describe('sign-out', () => {
  test('stops the remaining attempts, which would carry the next token', async () => {
    api.onPost('/orders').networkError();
    await addDraft(queue, createRequestDraft());

    stopQueue();
    await jest.runAllTimersAsync();

    expect(listIdempotencyKeys('/orders')).toEqual(['key-1']);
  });

  test('keeps a late acknowledgement from the next user', async () => {
    const sendReply = deferReply(api.onPost('/orders'));
    await addDraft(queue, createRequestDraft());

    stopQueue();
    sendReply(200, createOrder());
    await jest.runAllTimersAsync();

    expect(onSent).not.toHaveBeenCalled();
  });
});

describe('account deletion', () => {
  test('removes every stored draft', async () => {
    onlineManager.setOnline(false);
    await addDraft(queue, createRequestDraft());
    await addDraft(queue, createPodDraft());

    await queue.removeAllDrafts();

    expect(await readDrafts('user-a')).toEqual([]);
  });

  test('is not undone by an upload that was in flight', async () => {
    const sendReply = deferReply(api.onPost('/pods/order-1/photos'));
    await addDraft(queue, createPodDraft());

    await queue.removeAllDrafts();
    stopQueue();
    sendReply(200, { photoKeys: ['key-a.jpg'] });
    await jest.runAllTimersAsync();

    expect(await readDrafts('user-a')).toEqual([]);
  });
});
