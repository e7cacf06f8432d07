import { act } from "@testing-library/react-native";

/** A WebSocket whose server side the test drives. */
export class FakeWebSocket {
  static instances = [];

  static get latest() {
    return FakeWebSocket.instances.at(-1);
  }

  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  emitOpen() {
    this.onopen?.();
  }

  emitMessage(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitHeartbeat(latestEventId = 0) {
    this.emitMessage({ type: "heartbeat", data: { latestEventId } });
  }

  emitClose(code = 1006) {
    this.onclose?.({ code });
  }
}

/** Delivers an event to the rendered app. It has no id, so it is applied without replay. */
export function emitEvent(type, data) {
  return act(async () => FakeWebSocket.latest.emitMessage({ type, data }));
}
