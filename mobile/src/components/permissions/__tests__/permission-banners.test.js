import { screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { LocationPermissionBanner } from "@/components/permissions/location-permission-banner";
import { NotificationPermissionBanner } from "@/components/permissions/notification-permission-banner";
import { emitAppStateEvent, setAppState } from "@test/app-state";
import { createFakeLocation, createFakePushGateway } from "@test/fake-adapters";
import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

async function renderLocationBanner(permission) {
  const location = createFakeLocation({ permission });
  await renderScreen(<LocationPermissionBanner message="To set your pickup" />, {
    adapters: { location }
  });
  await screen.findByRole("alert");
  return location;
}

async function renderNotificationBanner(permission) {
  const pushGateway = createFakePushGateway({ permission });
  await renderScreen(<NotificationPermissionBanner role="provider" />, {
    adapters: { pushGateway }
  });
  await screen.findByRole("alert");
  return pushGateway;
}

beforeEach(() => {
  jest.spyOn(Linking, "openSettings").mockResolvedValue();
  jest.spyOn(Linking, "sendIntent").mockResolvedValue();
});

describe.each([
  ["location", renderLocationBanner, /To set your pickup/],
  ["notification", renderNotificationBanner, /while you use other apps/]
])("the %s banner", (_name, renderBanner, expectedReason) => {
  it("gives the reason before any prompt", async () => {
    const adapter = await renderBanner("undetermined");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedReason);
    expect(await adapter.getPermission()).toBe("undetermined");
  });

  it("disappears when the prompt is accepted", async () => {
    await renderBanner("undetermined");

    await pressButton(/Allow/);

    await waitFor(() => expect(screen.queryByRole("alert")).not.toBeOnTheScreen());
  });

  it("opens the settings after a denial", async () => {
    await renderBanner("denied");

    await pressButton("Open settings");

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it("notices a grant on return from the settings", async () => {
    const adapter = await renderBanner("denied");
    await setAppState("background");

    adapter.setPermission("granted");
    await setAppState("active");

    await waitFor(() => expect(screen.queryByRole("alert")).not.toBeOnTheScreen());
  });
});

it.each([
  ["approximate", /Turn on precise location/],
  ["servicesOff", /location is off/]
])("explains the location status %j", async (status, expectedText) => {
  await renderLocationBanner(status);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
});

if (Platform.OS === "android") {
  it("opens the system's location page while location services are off", async () => {
    await renderLocationBanner("servicesOff");

    await pressButton("Open settings");

    expect(Linking.sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");
  });

  it("notices that the quick settings turned location services on", async () => {
    const location = await renderLocationBanner("servicesOff");

    location.setPermission("granted");
    await emitAppStateEvent("focus");

    await waitFor(() => expect(screen.queryByRole("alert")).not.toBeOnTheScreen());
  });
} else {
  it("names the settings page while location services are off", async () => {
    await renderLocationBanner("servicesOff");

    expect(screen.getByRole("alert")).toHaveTextContent(/Privacy & Security › Location Services/);
  });
}
