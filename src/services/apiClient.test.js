import { api, deferReply } from '../../jest/api';
import { createError } from '../../jest/factories';
import { apiClient, setCredentials } from './apiClient';

const onUnauthorized = jest.fn();

function getRequestError() {
  return apiClient.get('/me').catch((error) => error);
}

beforeEach(() => {
  setCredentials({ token: 'token-1', onUnauthorized });
  api.onGet('/me').reply(200);
});

test('a request carries the bearer token', async () => {
  await apiClient.get('/me');

  expect(api.history.get[0].headers.Authorization).toBe('Bearer token-1');
});

test('a request without a session has no Authorization header', async () => {
  setCredentials(null);

  await apiClient.get('/me');

  expect(api.history.get[0].headers.toJSON()).not.toHaveProperty('Authorization');
});

test('a list parameter is repeated without brackets', () => {
  const params = { status: ['requested', 'accepted'], cursor: null };

  expect(apiClient.getUri({ url: '/orders', params })).toBe(
    'https://api.example/orders?status=requested&status=accepted',
  );
});

test('a 401 ends the session', async () => {
  api.onGet('/me').reply(401, createError('unauthorized'));

  await getRequestError();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a late 401 for an earlier token does not end the current session', async () => {
  const sendReply = deferReply(api.onGet('/me'));
  const errorPromise = getRequestError();
  await jest.advanceTimersByTimeAsync(0);
  setCredentials({ token: 'token-2', onUnauthorized });

  sendReply(401, createError('unauthorized'));
  await errorPromise;

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a plain-text 413 is a permanent body_too_large error', async () => {
  api.onGet('/me').reply(413, 'Content Too Large');

  expect(await getRequestError()).toMatchObject({ code: 'body_too_large', isTransient: false });
});

test('a 429 keeps its code and its waiting time', async () => {
  api.onGet('/me').reply(429, createError('phone_locked', { retryAfterSeconds: 900 }));

  expect(await getRequestError()).toMatchObject({ code: 'phone_locked', retryAfterSeconds: 900 });
});

test.each([408, 429, 502])('the HTML %d page of a proxy is a transient error', async (status) => {
  api.onGet('/me').reply(status, '<html></html>');

  expect(await getRequestError()).toMatchObject({ code: 'service_unavailable', isTransient: true });
});

test('a dropped connection is a transient network_error', async () => {
  api.onGet('/me').networkError();

  expect(await getRequestError()).toMatchObject({ code: 'network_error', isTransient: true });
});

test('an error holds neither the token nor the request body', async () => {
  api.onPost('/redemptions').reply(500, createError('internal_error'));

  const error = await apiClient
    .post('/redemptions', { accountNumber: '001234564821' })
    .catch((reason) => reason);

  expect(JSON.stringify(error)).not.toMatch(/token-1|001234564821/);
});
