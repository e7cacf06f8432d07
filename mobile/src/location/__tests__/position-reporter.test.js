import { startPositionReporting } from "@/location/position-reporter";
import { startRealtime } from "@/realtime/connection";
import { createFakeLocation } from "@test/fake-adapters";
import { fakeApi } from "@test/fake-api";
import { FakeWebSocket } from "@test/fake-web-socket";

const POSITION = { lat: -34.91, lng: -56.19 };
let location;
let stopRealtime;

async function emitPositionEachSecond(durationSeconds) {
  for (let second = 0; second < durationSeconds; second += 1) {
    await jest.advanceTimersByTimeAsync(1000);
    location.moveTo(POSITION);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  location = createFakeLocation({ position: POSITION });
  stopRealtime = startRealtime("token-1");
  FakeWebSocket.latest.emitHeartbeat();
});

afterEach(() => stopRealtime());

it.each([
  { trackingMode: "job", expectedCount: 7 },
  { trackingMode: "availability", expectedCount: 2 }
])("sends $expectedCount points in 30 s in mode $trackingMode", async (testCase) => {
  startPositionReporting(location, { trackingMode: testCase.trackingMode });

  await emitPositionEachSecond(30);

  expect(FakeWebSocket.latest.sentMessages).toHaveLength(testCase.expectedCount);
});

it("posts the point over HTTP while the socket is closed", async () => {
  fakeApi.on("POST /track-points", { trackingMode: "job" });
  FakeWebSocket.latest.emitClose();

  startPositionReporting(location, { trackingMode: "job" });
  await jest.advanceTimersByTimeAsync(0);

  expect(fakeApi.getRequests("POST /track-points")[0].body).toEqual({
    points: [{ ...POSITION, at: new Date().toISOString() }]
  });
});

it("starts reporting once location services are turned on", async () => {
  jest.spyOn(location, "watchPosition").mockRejectedValueOnce(new Error("Services are off"));

  startPositionReporting(location, { trackingMode: "job" });
  await jest.advanceTimersByTimeAsync(5000);

  expect(FakeWebSocket.latest.sentMessages).toHaveLength(1);
});

it("removes a subscription that is created after stop", async () => {
  const subscription = { remove: jest.fn() };
  jest.spyOn(location, "watchPosition").mockResolvedValue(subscription);

  const stopPositionReporting = startPositionReporting(location, { trackingMode: "job" });
  stopPositionReporting();
  await jest.advanceTimersByTimeAsync(0);

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
