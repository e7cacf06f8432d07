import { screen, waitFor } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { Linking, Platform } from "react-native";

import { ProviderJobScreen } from "@/screens/provider-job/provider-job-screen";
import { buildJob, buildTimestamp, ELLAURI_350, TEATRO_SOLIS } from "@test/factories";
import { createFakeLocation, createFakePushGateway } from "@test/fake-adapters";
import { fakeApi } from "@test/fake-api";
import { setNetworkType } from "@test/fake-network";
import { advanceClock, enterText, pressButton } from "@test/interactions";
import { renderJobScreen } from "@test/render-job";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const PIN_LABEL = "Enter customer PIN";
const ALLOWED_ACTIONS = {
  assigned: ["arrive", "cancel"],
  arrived: ["start", "cancel"],
  started: ["complete"],
  completed: ["rate"]
};

function buildProviderJob(status, overrides) {
  const allowedActions = ALLOWED_ACTIONS[status];
  return buildJob({ id: "j1", role: "provider", status, allowedActions, ...overrides });
}

function renderProviderJob(status, overrides, options) {
  return renderJobScreen(ProviderJobScreen, buildProviderJob(status, overrides), options);
}

it.each([
  ["assigned", TEATRO_SOLIS],
  ["started", ELLAURI_350]
])("opens the maps app at the next destination of a job that is %s", async (status, expected) => {
  await renderProviderJob(status);

  await pressButton(`Navigate to ${expected.label}`);

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining(`${expected.lat},${expected.lng}`)
  );
});

it("opens the maps app of the platform", async () => {
  const expectedUrl = Platform.select({ android: /^geo:/, ios: /^https:\/\/maps\.apple\.com\// });
  await renderProviderJob("assigned");

  await pressButton(/^Navigate to/);

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(expectedUrl));
});

it("asks for the PIN after arrival", async () => {
  fakeApi.on("POST /jobs/j1/arrive", buildProviderJob("arrived"));
  await renderProviderJob("assigned");

  await pressButton("Arrived");

  expect(await screen.findByLabelText(PIN_LABEL)).toBeOnTheScreen();
});

it("clears a wrong PIN and shows the attempts left", async () => {
  fakeApi.fail("POST /jobs/j1/start", 400, "wrong_pin", { attemptsLeft: 4 });
  await renderProviderJob("arrived");

  await enterText(PIN_LABEL, "0000");

  expect(await screen.findByText("Wrong PIN. 4 attempts left.")).toBeOnTheScreen();
  expect(screen.getByLabelText(PIN_LABEL)).toHaveDisplayValue("");
});

it("keeps the PIN for a retry after a connection failure", async () => {
  fakeApi.disconnect("POST /jobs/j1/start");
  await renderProviderJob("arrived");
  await enterText(PIN_LABEL, "4821");
  await screen.findByText(/needs a connection/);
  fakeApi.on("POST /jobs/j1/start", buildProviderJob("started"));

  await pressButton("Start trip");

  expect(await screen.findByText("Trip in progress")).toBeOnTheScreen();
});

it("says offline that the PIN check needs a connection", async () => {
  await renderProviderJob("arrived");

  await setNetworkType("none");

  expect(screen.getByText("Checking the PIN needs a connection.")).toBeOnTheScreen();
});

it("enables PIN entry again when the lock ends", async () => {
  jest.useFakeTimers();
  const pinLockedUntil = buildTimestamp(5);
  await renderProviderJob("arrived", { pinLockedUntil }, { hasFakeTimers: true });
  expect(screen.getByLabelText(PIN_LABEL)).toBeDisabled();

  await advanceClock(6);

  expect(screen.getByLabelText(PIN_LABEL)).toBeEnabled();
});

it("opens Rate after completion", async () => {
  fakeApi.on("POST /jobs/j1/complete", buildProviderJob("completed"));
  await renderProviderJob("started");

  await pressButton("Complete trip");
  await pressButton("Completed");

  await waitFor(() => expect(screen).toHavePathname("/jobs/j1/rate"));
});

it("keeps the screen awake", async () => {
  await renderProviderJob("assigned");

  expect(useKeepAwake).toHaveBeenCalled();
});

it.each([
  ["denied", /allow location/],
  ["granted", /Notifications are off/]
])("shows one banner without notifications and with location %s", async (permission, expected) => {
  const adapters = {
    location: createFakeLocation({ permission }),
    pushGateway: createFakePushGateway({ permission: "denied" })
  };

  await renderProviderJob("assigned", {}, { adapters });

  expect(await screen.findByRole("alert")).toHaveTextContent(expected);
});

it("opens the report of a cancelled job", async () => {
  fakeApi.on("POST /jobs/j1/cancel", buildProviderJob("cancelled", { allowedActions: [] }));
  await renderProviderJob("assigned");
  await pressButton("Cancel trip");
  await pressButton("Nobody at the pickup");
  await pressButton("Yes, cancel trip");
  await screen.findByText("Trip cancelled");

  await pressButton("Report a problem");

  expect(screen).toHavePathname("/jobs/j1/report");
});
