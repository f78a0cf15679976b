const handlers = new Set();

/** Stands in for src/adapters/pushGateway.js. */
export const fakePushGateway = {
  async register() {
    return 'fake-push-token';
  },

  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },

  /** @param {import('../src/adapters/pushGateway').PushMessage} message */
  fireMessage(message) {
    handlers.forEach((handler) => handler(message));
  },
};
