import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import { waitFor } from "@testing-library/react-native";

import { fetchEvents } from "@/api/events";
import { createEventReplay } from "@/realtime/event-replay";
import { openSocket } from "@/realtime/socket";
import { setNetworkType } from "@test/fake-network";

import { PYTHON_LAUNCHER } from "./python-launcher";

const SERVICE_RESTART_CLOSE_CODE = 1012;

let serverProcess;
let socket;

function buildEvent(jobId) {
  return { type: "job.status", data: { jobId } };
}

/** Connects the app's socket and replay to `dev.event_server`, which plays `script`. */
async function connectToScript(...script) {
  serverProcess = spawn(process.execPath, [PYTHON_LAUNCHER, "-m", "dev.event_server"], {
    stdio: ["pipe", "pipe", "inherit"]
  });
  serverProcess.stdin.end(JSON.stringify(script));
  const [baseUrl] = await once(createInterface(serverProcess.stdout), "line");
  process.env.EXPO_PUBLIC_API_URL = baseUrl;

  const updates = [];
  const replay = createEventReplay({
    fetchEvents,
    initialEventId: 0,
    onEvent: ({ data }) => updates.push(data.jobId),
    onResync: () => updates.push("resync")
  });
  socket = openSocket({
    url: `${baseUrl.replace("http", "ws")}/ws`,
    token: "token",
    onMessage: (message) =>
      message.id
        ? replay.receiveEvent(message)
        : replay.receiveLatestEventId(message.data.latestEventId),
    onReconnect: () => updates.push("reconnect"),
    onUnauthorized: () => updates.push("unauthorized")
  });
  return updates;
}

afterEach(async () => {
  socket.close();
  if (serverProcess.kill()) await once(serverProcess, "exit");
});

it("applies the events around a disconnection once each and in order", async () => {
  const updates = await connectToScript(
    [{ send: buildEvent("j1") }, { drop: buildEvent("j2") }, { close: SERVICE_RESTART_CLOSE_CODE }],
    [{ send: buildEvent("j3") }]
  );

  await waitFor(() => expect(updates).toEqual(["j1", "reconnect", "j2", "j3"]));
});

it("fetches an event that an open connection skipped", async () => {
  const updates = await connectToScript([{ drop: buildEvent("j1") }, { send: buildEvent("j2") }]);

  await waitFor(() => expect(updates).toEqual(["j1", "j2"]));
});

it("resyncs when the log no longer reaches back", async () => {
  const updates = await connectToScript([
    { drop: buildEvent("j1") },
    { prune: true },
    { close: SERVICE_RESTART_CLOSE_CODE }
  ]);

  await waitFor(() => expect(updates).toEqual(["reconnect", "resync"]));
});

it("replaces a silent connection when the network changes", async () => {
  await setNetworkType("wifi");
  const updates = await connectToScript([{ send: buildEvent("j1") }, { drop: buildEvent("j2") }]);
  await waitFor(() => expect(updates).toEqual(["j1"]));

  await setNetworkType("cellular");

  await waitFor(() => expect(updates).toEqual(["j1", "reconnect", "j2"]));
});

it("reports a rejected token", async () => {
  const updates = await connectToScript([{ close: 4401 }]);

  await waitFor(() => expect(updates).toEqual(["unauthorized"]));
});
