import { waitFor } from "@testing-library/react-native";
import { WebSocket } from "ws";

import { appNetwork } from "./app-network";

/** A real WebSocket for Node. `latest` lets a test cut the app's connection. */
export class NodeWebSocket extends WebSocket {
  static latest = null;

  constructor(url) {
    super(url);
    NodeWebSocket.latest = this;
    // React Native's WebSocket only closes after an error, but `ws` throws if nothing listens.
    this.on("error", () => {});
    if (appNetwork.state === "offline") this.terminate();
  }
}

/** Cuts the app's socket, and waits until the app has opened another. */
export async function reconnectSocket() {
  NodeWebSocket.latest.terminate();
  await waitFor(() => expect(NodeWebSocket.latest.readyState).toBe(WebSocket.OPEN));
}
