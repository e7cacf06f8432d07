import axios from "axios";

import { buildConfig, buildPage } from "./factories";
import { fakeApi } from "./fake-api";
import { FakeWebSocket } from "./fake-web-socket";

process.env.EXPO_PUBLIC_API_URL = "https://api.trato.test";
// The app's axios instance is created later, and inherits this default.
axios.defaults.adapter = fakeApi.handleRequest;
global.WebSocket = FakeWebSocket;

beforeEach(() => {
  FakeWebSocket.instances = [];
  fakeApi.reset();
  fakeApi.on("GET /config", buildConfig());
  fakeApi.on("GET /addresses/recent", buildPage());
  fakeApi.on("GET /me/saved-addresses", buildPage());
  fakeApi.on("GET /me/blocked-users", buildPage());
  fakeApi.on("GET /threads/unread", buildPage());
  fakeApi.on("GET /requests", buildPage());
  fakeApi.on("GET /jobs", buildPage());
});
