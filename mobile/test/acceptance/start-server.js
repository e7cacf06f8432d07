const { spawn } = require("node:child_process");
const { once } = require("node:events");
const net = require("node:net");
const { setTimeout: delay } = require("node:timers/promises");

const { PYTHON_LAUNCHER } = require("./python-launcher");

const STARTUP_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 200;

/** Starts the server's test entry on a free port, and points the app at it. */
module.exports = async function startServer() {
  const port = await findFreePort();
  const serverProcess = spawn(process.execPath, [PYTHON_LAUNCHER, "-m", "tests.server"], {
    env: { ...process.env, PORT: String(port) },
    stdio: ["ignore", "ignore", "inherit"]
  });
  globalThis.serverProcess = serverProcess;
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${port}`;

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(process.env.EXPO_PUBLIC_API_URL))) {
    if (serverProcess.exitCode !== null || Date.now() > deadline) {
      serverProcess.kill();
      throw new Error(`The test server did not start on port=${port}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
};

async function findFreePort() {
  const listener = net.createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address();
  await once(listener.close(), "close");
  return port;
}

function isHealthy(baseUrl) {
  return fetch(`${baseUrl}/health`).then(
    (response) => response.ok,
    () => false
  );
}
