class FakeWebSocket {
  sentFrames = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
  }

  send(data) {
    this.sentFrames.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  getSentFrames(type) {
    return this.sentFrames.filter((frame) => frame.type === type);
  }

  emitFrame(frame) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  emitReady() {
    this.onopen();
    this.emitFrame({ type: 'ready' });
  }

  emitClose() {
    this.onclose?.();
  }
}

/** Replaces the global WebSocket with one whose server side the test controls. */
export const installFakeWebSocket = () => {
  global.WebSocket = jest.fn((url) => new FakeWebSocket(url));
};

export const getSockets = () => global.WebSocket.mock.results.map(({ value }) => value);

export const getLatestSocket = () => getSockets().at(-1);

export const getSendFrames = () => getLatestSocket().getSentFrames('message.send');

export const getSentBodies = () => getSendFrames().map((frame) => frame.body);
