import { estimateMinutesLeft } from "@/components/job/job-route";
import { buildJob, buildRequest } from "@test/factories";

// Each leg is 0.09 degrees long, which is 10 km, or just over 10 minutes at this speed.
const SPEED_KMH = 60;
const ROUTE = {
  pickup: { lat: 0, lng: 0 },
  stops: [{ lat: 0, lng: 0.09 }],
  dropoff: { lat: 0.09, lng: 0.09 }
};

it.each([
  ["counts to the pickup before the start", "assigned", { lat: 0, lng: 0.09 }, 11],
  ["includes a stop that is ahead", "started", { lat: 0, lng: 0.045 }, 16],
  ["omits a stop that is behind", "started", { lat: 0.045, lng: 0.09 }, 6],
  ["is at least one minute", "started", ROUTE.dropoff, 1]
])("estimateMinutesLeft %s", (_description, status, position, expectedMinutes) => {
  const job = buildJob({ status, request: buildRequest(ROUTE) });

  expect(estimateMinutesLeft(job, position, SPEED_KMH)).toBe(expectedMinutes);
});
