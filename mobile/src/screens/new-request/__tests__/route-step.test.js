import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { useRequestDraftStore } from "@/state/request-draft-store";
import { buildPage, TEATRO_SOLIS } from "@test/factories";
import { createFakeLocation } from "@test/fake-adapters";
import { fakeApi } from "@test/fake-api";
import { setNetworkType } from "@test/fake-network";
import { enterText, pressButton } from "@test/interactions";
import { renderApp } from "@test/render";

import { mockRequestFormApi, openRouteStep, YAGUARON_1407 } from "./request-form";

const PIN_POSITION = { lat: -34.91, lng: -56.17 };

async function searchAndSelectAddress() {
  await enterText("Search for an address", "yaguaron 1407");
  await pressButton(YAGUARON_1407.label);
}

async function addStop() {
  await pressButton("Add a stop");
  await searchAndSelectAddress();
}

async function chooseOnMap() {
  await pressButton("Choose on map");
  fireEvent(await screen.findByTestId("map"), "centerChange", PIN_POSITION);
  await pressButton(/^Confirm/);
}

beforeEach(mockRequestFormApi);

describe("the route", () => {
  it("starts at the current address", async () => {
    await openRouteStep();

    expect(await screen.findByLabelText("Pickup: Teatro Solís")).toBeOnTheScreen();
  });

  it("starts at the current address when the network returns", async () => {
    await setNetworkType("none");
    fakeApi.disconnect("GET /addresses/nearest");
    await openRouteStep();
    await screen.findByText("You're offline. Connect to post a request.");
    mockRequestFormApi();

    await setNetworkType("cellular");

    expect(await screen.findByLabelText("Pickup: Teatro Solís")).toBeOnTheScreen();
  });

  it("says that it is waiting for the device's position", async () => {
    const location = { ...createFakeLocation(), getCurrentPosition: () => new Promise(() => {}) };

    await openRouteStep({ adapters: { location } });

    expect(await screen.findByText("Finding your location…")).toBeOnTheScreen();
  });

  it("names the limit for notes that are too long", async () => {
    await openRouteStep();

    await enterText("Notes (optional)", "a".repeat(501));

    expect(screen.getByText("Use 500 characters or fewer.")).toBeOnTheScreen();
  });

  it("shows its length and duration", async () => {
    await openRouteStep();

    expect(await screen.findByText("5.0 km · 20 min")).toBeOnTheScreen();
  });

  it("cannot continue when the server refuses it", async () => {
    fakeApi.fail("POST /quotes", 422, "route_too_short");

    await openRouteStep();

    await screen.findByText(/pickup and drop-off are too close/);
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  it("takes no third stop", async () => {
    await openRouteStep();

    await addStop();
    await addStop();

    await screen.findByRole("button", { name: "Continue" });
    expect(screen.queryByRole("button", { name: "Add a stop" })).toBeNull();
  });

  it("drops a removed stop", async () => {
    await openRouteStep();
    await addStop();

    await pressButton("Remove the stop at Yaguarón 1407");

    expect(screen.getByTestId("map")).toHaveProp("stops", []);
  });

  it("opens in place of the price step for a link without a draft", async () => {
    await renderApp({ url: "/requests/new/price" });

    expect(await screen.findByLabelText("Drop-off: Choose an address")).toBeOnTheScreen();
  });
});

describe("the address search", () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton("Where to?");
  });

  it("sets the drop-off to the selected result", async () => {
    await searchAndSelectAddress();

    expect(await screen.findByLabelText("Drop-off: Yaguarón 1407")).toBeOnTheScreen();
  });

  it("ranks results from the pickup", async () => {
    await searchAndSelectAddress();

    expect(fakeApi.getRequests("GET /addresses").at(-1).params).toMatchObject({
      lat: TEATRO_SOLIS.lat,
      lng: TEATRO_SOLIS.lng
    });
  });

  it("lists recent destinations before any text is typed", async () => {
    await pressButton("José Ellauri 350");

    expect(await screen.findByLabelText("Drop-off: José Ellauri 350")).toBeOnTheScreen();
  });

  it("says when nothing matches", async () => {
    fakeApi.on("GET /addresses", buildPage());

    await enterText("Search for an address", "zzz");

    expect(await screen.findByText("No matching address")).toBeOnTheScreen();
  });

  it("credits OpenStreetMap", async () => {
    expect(await screen.findByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
  });

  it("labels the exact position of a map pin with its nearest address", async () => {
    await chooseOnMap();

    expect(useRequestDraftStore.getState().dropoff).toEqual({
      ...PIN_POSITION,
      label: "Teatro Solís"
    });
  });

  it("labels a map pin with its coordinates where no address is near", async () => {
    fakeApi.fail("GET /addresses/nearest", 404, "not_found");

    await chooseOnMap();

    expect(await screen.findByLabelText("Drop-off: -34.91000, -56.17000")).toBeOnTheScreen();
  });

  it("leaves the back stack after a map pin is confirmed", async () => {
    await chooseOnMap();

    await pressButton("Back");

    expect(await screen.findByRole("button", { name: "Where to?" })).toBeOnTheScreen();
  });
});

describe("with the location permission denied", () => {
  beforeEach(() =>
    openRouteStep({ adapters: { location: createFakeLocation({ permission: "denied" }) } })
  );

  it("links to settings", async () => {
    expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });

  it("requires a pickup", async () => {
    await pressButton("Continue");

    expect(screen.getByText("Choose a pickup to continue.")).toBeOnTheScreen();
  });

  it("quotes from a pickup chosen on the map", async () => {
    await pressButton("Pickup: Choose an address");

    await chooseOnMap();

    await waitFor(() =>
      expect(fakeApi.getRequests("POST /quotes")[0].body.pickup).toMatchObject(PIN_POSITION)
    );
  });
});
