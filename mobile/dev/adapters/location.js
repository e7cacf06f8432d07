import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { useRoleStore } from "@/state/role-store";

const START_POSITIONS = {
  customer: { lat: -34.9077, lng: -56.201 }, // Teatro Solís
  provider: { lat: -34.9058, lng: -56.1913 } // Plaza Cagancha, 900 m away
};
const TICK_INTERVAL_MS = 1000;
// About 45 m, so that a trip across the city centre takes two minutes.
const DEGREES_PER_TICK = 0.00045;

let runTask;
let tickTimer = null;
let movedPosition = null;
const visitedStops = new Set();

/**
 * Stays near Teatro Solís, and moves along the route of the provider's active job.
 *
 * @type {import("@/adapters").LocationAdapter}
 */
export const location = {
  getPermission: async () => "granted",
  requestPermission: async () => "granted",
  getCurrentPosition: async () => getPosition(),

  defineTask(onFixes) {
    runTask = onFixes;
  },

  async startUpdates() {
    emitFix();
    tickTimer ??= setInterval(() => {
      advancePosition();
      emitFix();
    }, TICK_INTERVAL_MS);
  },

  async stopUpdates() {
    clearInterval(tickTimer);
    tickTimer = null;
  }
};

function emitFix() {
  runTask([{ ...getPosition(), timestamp: Date.now() }]);
}

function getPosition() {
  return movedPosition ?? START_POSITIONS[useRoleStore.getState().role];
}

function advancePosition() {
  const openJobs = queryClient.getQueryData(queryKeys.openJobs) ?? [];
  const job = openJobs.find(({ role, isActive }) => role === "provider" && isActive);
  if (!job) return;

  const { pickup, stops, dropoff } = job.request;
  if (job.status === "assigned" || job.status === "arrived") {
    moveToward(pickup);
    return;
  }
  const stopIndex = stops.findIndex((_stop, index) => !visitedStops.has(`${job.id}:${index}`));
  if (stopIndex === -1) moveToward(dropoff);
  else if (moveToward(stops[stopIndex])) visitedStops.add(`${job.id}:${stopIndex}`);
}

/** Moves one tick toward `target`, and returns whether it has been reached. */
function moveToward(target) {
  const { lat, lng } = getPosition();
  const fraction = Math.min(1, DEGREES_PER_TICK / Math.hypot(target.lat - lat, target.lng - lng));
  movedPosition = {
    lat: lat + (target.lat - lat) * fraction,
    lng: lng + (target.lng - lng) * fraction
  };
  return fraction === 1;
}
