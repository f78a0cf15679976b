/** The sockets that the current test has opened, oldest first. */
export const sockets = [];

class FakeWebSocket extends EventTarget {
  static OPEN = 1;
  static CLOSED = 3;

  OPEN = FakeWebSocket.OPEN;
  readyState = 0;
  sentMessages = [];

  constructor(url) {
    super();
    this.url = url;
    sockets.push(this);
  }

  get isClosed() {
    return this.readyState === FakeWebSocket.CLOSED;
  }

  send(json) {
    this.sentMessages.push(JSON.parse(json));
  }

  close() {
    this.readyState = FakeWebSocket.CLOSED;
  }

  emitOpen() {
    this.readyState = FakeWebSocket.OPEN;
    this.dispatchEvent(new Event('open'));
  }

  emitMessage(message) {
    this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(message) }));
  }

  emitClose(code) {
    this.close();
    this.dispatchEvent(Object.assign(new Event('close'), { code }));
  }
}

beforeEach(() => {
  globalThis.WebSocket = FakeWebSocket;
  sockets.length = 0;
});
