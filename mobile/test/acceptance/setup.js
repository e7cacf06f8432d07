import { Agent } from "node:http";

import axios from "axios";

import { appNetwork, sendAppRequest } from "./app-network";
import { NodeWebSocket } from "./node-web-socket";

global.WebSocket = NodeWebSocket;

// Compiling a module can block Jest for longer than the server keeps an idle connection open.
axios.defaults.httpAgent = new Agent({ keepAlive: false });
axios.defaults.adapter = sendAppRequest;

beforeEach(() => {
  appNetwork.state = "online";
});
