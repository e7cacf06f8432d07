import { screen } from "@testing-library/react-native";

import { AppText } from "@/components/app-text";
import { buildJob, buildPage, buildTimestamp, ELLAURI_350 } from "@test/factories";
import { createFakeAdapters } from "@test/fake-adapters";
import { fakeApi } from "@test/fake-api";
import { emitEvent } from "@test/fake-web-socket";
import { advanceClock } from "@test/interactions";
import { renderApp } from "@test/render";

// Every visible component renders an AppText, so its calls reveal a render anywhere in the app.
jest.mock("@/components/app-text", () => ({
  AppText: jest.fn(jest.requireActual("@/components/app-text").AppText)
}));

it("renders only the marker and the ETA for a track point", async () => {
  const { map } = createFakeAdapters();
  const MapView = jest.fn(map.MapView);
  const ProviderMarker = jest.fn(map.ProviderMarker);
  const job = buildJob({ id: "j1" });
  fakeApi.on("GET /jobs", buildPage([job]));
  fakeApi.on("GET /jobs/j1", job);
  await renderApp({ adapters: { map: { MapView, ProviderMarker } }, hasFakeTimers: true });
  await screen.findByText("Martín is on the way");
  await advanceClock(1);
  jest.clearAllMocks();

  await emitEvent("track.point", { jobId: "j1", ...ELLAURI_350, at: buildTimestamp() });
  await advanceClock(0.1);

  expect({
    mapRenderCount: MapView.mock.calls.length,
    markerRenderCount: ProviderMarker.mock.calls.length,
    renderedTexts: AppText.mock.calls.map(([{ children }]) => children)
  }).toEqual({ mapRenderCount: 0, markerRenderCount: 1, renderedTexts: ["17 min"] });
});
