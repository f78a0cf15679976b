import '../../jest/api';
import { sockets } from '../../jest/webSockets';
import { subscribeToLiveUpdates } from './liveUpdateService';

const handlers = { onReady: jest.fn(), onUpdate: jest.fn(), onUnauthorized: jest.fn() };
let unsubscribe;

/** Drops the current connection, and returns the milliseconds until the next one. */
function measureReconnectDelay() {
  const closeTime = Date.now();
  sockets.at(-1).emitClose(1006);
  jest.advanceTimersToNextTimer();
  return Date.now() - closeTime;
}

beforeEach(() => {
  unsubscribe = subscribeToLiveUpdates('token-1', handlers);
});

afterEach(() => unsubscribe());

test('the socket address is secure and holds no token', () => {
  expect(sockets[0].url).toBe('wss://api.example/live-updates');
});

test('the first message is the token', () => {
  sockets[0].emitOpen();

  expect(sockets[0].sentMessages).toEqual([{ token: 'token-1' }]);
});

test('an update reports its resources', () => {
  sockets[0].emitMessage({ type: 'update', resources: ['orders', 'wallet'] });

  expect(handlers.onUpdate).toHaveBeenCalledWith(['orders', 'wallet']);
});

test('a new connection sends the token again', () => {
  sockets[0].emitOpen();
  measureReconnectDelay();

  sockets[1].emitOpen();

  expect(sockets[1].sentMessages).toEqual([{ token: 'token-1' }]);
});

test('the reconnect delay doubles up to 32 s', () => {
  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 32_000]);
});

test('close code 4401 reports a refused token', () => {
  sockets[0].emitClose(4401);

  expect(handlers.onUnauthorized).toHaveBeenCalledTimes(1);
});

test('unsubscribing cancels a pending reconnect', () => {
  sockets[0].emitClose(1006);

  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
