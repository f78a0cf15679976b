import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { api, deferReply, listIdempotencyKeys } from '../../jest/api';
import {
  addDraft,
  createRequestDraft,
  listStatuses,
  onSent,
  restoreConnection,
  startQueue,
} from '../../jest/drafts';
import { createError, createFieldError, createOrder } from '../../jest/factories';
import { readDrafts } from './draftStorage';

let queue;

async function exhaustAttempts() {
  api.onPost('/orders').networkError();
  await addDraft(queue, createRequestDraft());
  await jest.runAllTimersAsync();
  api.onPost('/orders').reply(200, createOrder());
}

beforeEach(async () => {
  queue = await startQueue();
});

describe('online', () => {
  test('a draft is sent with its ID as the idempotency key', async () => {
    await addDraft(queue, createRequestDraft('key-7'));

    expect(listIdempotencyKeys('/orders')).toEqual(['key-7']);
  });

  test('a draft stays stored until the server answers', async () => {
    deferReply(api.onPost('/orders'));

    await addDraft(queue, createRequestDraft());

    expect(await readDrafts('user-a')).toMatchObject([{ id: 'key-1' }]);
  });

  test('an acknowledged draft is removed', async () => {
    await addDraft(queue, createRequestDraft());

    expect(await readDrafts('user-a')).toEqual([]);
  });

  test('an acknowledged draft is reported once, with its order', async () => {
    await addDraft(queue, createRequestDraft());

    expect(onSent.mock.calls).toMatchObject([[{ orderNumber: 1001 }, { id: 'key-1' }]]);
  });

  test('drafts are sent one at a time', async () => {
    deferReply(api.onPost('/orders'));

    await addDraft(queue, createRequestDraft('key-1'));
    await addDraft(queue, createRequestDraft('key-2'));

    expect(listStatuses(queue)).toEqual(['sending', 'waiting']);
  });

  test('a reconnect does not repeat a request in flight', async () => {
    deferReply(api.onPost('/orders'));
    await addDraft(queue, createRequestDraft());

    await restoreConnection();

    expect(listIdempotencyKeys('/orders')).toEqual(['key-1']);
  });

  test('a draft that cannot be stored is reported to the caller', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await expect(queue.addDraft(createRequestDraft())).rejects.toThrow('SQLITE_FULL');
  });
});

describe('offline', () => {
  beforeEach(() => onlineManager.setOnline(false));

  test('a draft waits without using its attempts', async () => {
    await addDraft(queue, createRequestDraft());
    await jest.runAllTimersAsync();

    expect(listStatuses(queue)).toEqual(['waiting']);
    expect(api.history.post).toEqual([]);
  });

  test('a draft is sent when the connection returns', async () => {
    await addDraft(queue, createRequestDraft());

    await restoreConnection();

    expect(listIdempotencyKeys('/orders')).toEqual(['key-1']);
  });

  test('after a restart, drafts are sent oldest first', async () => {
    await addDraft(queue, createRequestDraft('key-9'));
    await addDraft(queue, createRequestDraft('key-1'));
    await startQueue();

    await restoreConnection();

    expect(listIdempotencyKeys('/orders')).toEqual(['key-9', 'key-1']);
  });

  test('a discarded draft is not sent after a restart', async () => {
    await addDraft(queue, createRequestDraft());

    await queue.removeDraft('key-1');
    await startQueue();
    await restoreConnection();

    expect(api.history.post).toEqual([]);
  });
});

describe('a transient failure', () => {
  test.each([
    ['a dropped connection', (handler) => handler.networkError()],
    ['a timeout', (handler) => handler.timeout()],
    ['a 500', (handler) => handler.reply(500, createError('internal_error'))],
  ])('%s gets one attempt plus three, with one key', async (_name, failRequests) => {
    failRequests(api.onPost('/orders'));

    await addDraft(queue, createRequestDraft());
    await jest.runAllTimersAsync();

    expect(listIdempotencyKeys('/orders')).toEqual(['key-1', 'key-1', 'key-1', 'key-1']);
  });

  test('the delay between attempts doubles', async () => {
    const startTime = Date.now();
    const attemptTimes = [];
    api.onPost('/orders').reply(() => {
      attemptTimes.push(Date.now() - startTime);
      return [503];
    });

    await addDraft(queue, createRequestDraft());
    await jest.runAllTimersAsync();

    expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
  });

  test('after the fourth attempt the draft stays as failed', async () => {
    await exhaustAttempts();

    expect(listStatuses(queue)).toEqual(['failed']);
  });

  test('Retry sends a failed draft', async () => {
    await exhaustAttempts();

    queue.retryDrafts();
    await jest.runAllTimersAsync();

    expect(onSent).toHaveBeenCalledTimes(1);
  });

  test('a reconnect sends a failed draft', async () => {
    await exhaustAttempts();

    await restoreConnection();

    expect(onSent).toHaveBeenCalledTimes(1);
  });

  test('a return to the app sends a failed draft', async () => {
    focusManager.setFocused(false);
    await exhaustAttempts();

    focusManager.setFocused(true);
    await jest.runAllTimersAsync();

    expect(onSent).toHaveBeenCalledTimes(1);
  });

  test('losing the connection between attempts makes the draft wait', async () => {
    api.onPost('/orders').networkError();
    await addDraft(queue, createRequestDraft());

    onlineManager.setOnline(false);
    await jest.runAllTimersAsync();

    expect(listStatuses(queue)).toEqual(['waiting']);
  });
});

describe('a refusal', () => {
  beforeEach(async () => {
    api.onPost('/orders').reply(422, createFieldError('dealerId', 'dealer_unavailable'));
    await addDraft(queue, createRequestDraft());
    api.onPost('/orders').reply(200, createOrder());
  });

  test('is not retried, even after a reconnect', async () => {
    await restoreConnection();

    expect(listIdempotencyKeys('/orders')).toEqual(['key-1']);
  });

  test('stays with its cause after a restart', async () => {
    const restartedQueue = await startQueue();

    expect(restartedQueue.getEntries()).toMatchObject([
      { status: 'refused', draft: { refusal: { fields: [{ code: 'dealer_unavailable' }] } } },
    ]);
  });

  test('does not block a later draft', async () => {
    await addDraft(queue, createRequestDraft('key-2'));

    expect(onSent.mock.calls).toMatchObject([[{}, { id: 'key-2' }]]);
  });

  test('is replaced by its edited version', async () => {
    await addDraft(queue, createRequestDraft());

    expect(queue.getEntries()).toEqual([]);
  });

  test('that cannot be stored does not leave its draft sending', async () => {
    const sendReply = deferReply(api.onPost('/orders'));
    await addDraft(queue, createRequestDraft('key-2'));
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    sendReply(422, createFieldError('dealerId', 'dealer_unavailable'));
    await jest.runAllTimersAsync();

    expect(listStatuses(queue)).toEqual(['refused', 'refused']);
  });
});
