/** Replaces the global `WebSocket`. A test plays the server's side of `FakeWebSocket.instances`. */
export class FakeWebSocket {
  static instances = [];

  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(data) {
    this.sentMessages.push(JSON.parse(data));
  }

  close(code = 1000) {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  acceptConnection() {
    this.onopen?.();
    this.receiveMessage({ type: 'ready' });
  }

  receiveMessage(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}
