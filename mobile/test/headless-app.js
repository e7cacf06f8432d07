import { signIn } from "@/state/auth-store";

import { setAppState } from "./app-state";
import { createFakeAdapters, createFakeLocation } from "./fake-adapters";
import { fakeApi } from "./fake-api";
import { terminateApp } from "./terminate-app";

export const SESSION = { token: "test-token", userId: "user-1" };

/** Signs in, then restarts the process as the system does for the location task. */
export async function startHeadlessApp() {
  const adapters = createFakeAdapters();
  await signIn(SESSION);
  return restartHeadless(adapters);
}

/** Kills the process and starts one with no React tree and no socket. Returns its adapters. */
export async function restartHeadless({ secureStore }) {
  await terminateApp();
  await setAppState("background");
  return createFakeAdapters({ secureStore, location: createFakeLocation({ isUpdating: true }) });
}

/** Advances the fake clock past every report interval, and awaits the task of one fix. */
export function emitNextFix(location, position = location.position) {
  jest.advanceTimersByTime(30_000);
  return location.moveTo(position);
}

/** Serves `events` as the user's event log, with ids from 1. */
export function serveEventLog(events) {
  const log = events.map((event, index) => ({ id: index + 1, ...event }));
  fakeApi.on("GET /events", ({ params }) => ({
    items: log.slice(params.since),
    nextCursor: null,
    latestEventId: log.length,
    resyncRequired: false
  }));
}
