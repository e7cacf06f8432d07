import { WebSocket } from "ws";

/** A real WebSocket for Node. `latest` lets a test cut the app's connection. */
export class NodeWebSocket extends WebSocket {
  static latest = null;

  constructor(url) {
    super(url);
    NodeWebSocket.latest = this;
    // React Native's WebSocket only closes after an error, but `ws` throws if nothing listens.
    this.on("error", () => {});
  }
}
