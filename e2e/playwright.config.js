const { existsSync } = require("node:fs");
const path = require("node:path");
const { defineConfig } = require("@playwright/test");

const { API_URL, CONSOLE_URL, PREVIEW_URL } = require("./support/urls");

const rootDirectory = path.join(__dirname, "..");

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(directory, name))
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH. Set CHROMIUM_PATH.");
  return executablePath;
}

function defineServer(options) {
  const gracefulShutdown = { signal: "SIGTERM", timeout: 20_000 };
  return { cwd: rootDirectory, timeout: 240_000, gracefulShutdown, ...options };
}

module.exports = defineConfig({
  outputDir: path.join(rootDirectory, "test-results"),
  reporter: "list",
  workers: 1,
  timeout: 60_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    locale: "en-US",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() }
  },
  webServer: [
    defineServer({
      command: "node scripts/python.js -m tests.server",
      env: { PORT: new URL(API_URL).port },
      url: `${API_URL}/health`
    }),
    defineServer({
      command: `npm run build && npm run preview -- --port ${new URL(CONSOLE_URL).port}`,
      cwd: path.join(rootDirectory, "staff"),
      env: { PORT: new URL(API_URL).port },
      url: CONSOLE_URL
    }),
    defineServer({
      command: `npx expo start mobile/dev --localhost --port ${new URL(PREVIEW_URL).port}`,
      env: { EXPO_PUBLIC_API_URL: API_URL, CI: "true" },
      url: PREVIEW_URL
    })
  ]
});
