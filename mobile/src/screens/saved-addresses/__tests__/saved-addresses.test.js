import { screen, waitFor } from "@testing-library/react-native";

import { buildPage, buildSavedAddress, ELLAURI_350, TEATRO_SOLIS } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { enterText, pressButton } from "@test/interactions";
import { renderApp } from "@test/render";

const LIST_PATH = "/profile/saved-addresses";

function renderWithAddresses(addresses, url = LIST_PATH) {
  fakeApi.on("GET /me/saved-addresses", buildPage(addresses));
  return renderApp({ url });
}

function getSavedBodies() {
  return fakeApi.getRequests("POST /me/saved-addresses").map(({ body }) => body);
}

beforeEach(() => {
  fakeApi.on("GET /addresses", buildPage());
  fakeApi.on("GET /addresses/nearest", TEATRO_SOLIS);
  fakeApi.on("POST /me/saved-addresses", ({ body }) => {
    fakeApi.on("GET /me/saved-addresses", buildPage([body]));
    return body;
  });
});

it("lists a work address that was chosen on the map", async () => {
  await renderWithAddresses([]);
  await pressButton(/Add your work address/);
  await pressButton("Choose on map");
  await pressButton("Use this address");

  await pressButton("Save");

  await waitFor(() => expect(screen).toHavePathname(LIST_PATH));
  expect(await screen.findByRole("button", { name: "Remove Work" })).toBeOnTheScreen();
});

it("requires a name for an address that is neither Home nor Work", async () => {
  await renderWithAddresses([]);
  await pressButton("Add an address");
  await pressButton(/Current location/);

  await pressButton("Save");

  expect(await screen.findByText("Give this address a name.")).toBeOnTheScreen();
});

it("renames an address", async () => {
  const address = buildSavedAddress({ kind: "other", name: "Gym" });
  await renderWithAddresses([address]);
  await pressButton(/^Gym/);
  await pressButton("Rename");
  await enterText("Name", "Club");

  await pressButton("Save");

  expect(getSavedBodies()).toEqual([{ ...address, name: "Club" }]);
});

it("removes an address after a confirmation", async () => {
  fakeApi.on("DELETE /me/saved-addresses/a1", () =>
    fakeApi.on("GET /me/saved-addresses", buildPage())
  );
  await renderWithAddresses([buildSavedAddress({ id: "a1" })]);
  await pressButton("Remove Home");

  await pressButton("Yes, remove");

  expect(await screen.findByText("Add your home address")).toBeOnTheScreen();
});

describe("in a request's address search", () => {
  const SEARCH_PATH = "/requests/new/address?waypoint=dropoff";

  it("lists a saved address once, before the recent ones", async () => {
    fakeApi.on("GET /addresses/recent", buildPage([TEATRO_SOLIS, ELLAURI_350]));
    await renderWithAddresses([buildSavedAddress(ELLAURI_350)], SEARCH_PATH);
    await screen.findByText("Saved");
    await screen.findByText("Recent");

    const labels = screen.getAllByText(/Ellauri|Solís/).map(({ props }) => props.children);

    expect(labels).toEqual([ELLAURI_350.label, TEATRO_SOLIS.label]);
  });

  it("finds a saved address by its name, typed without accents", async () => {
    const addresses = [buildSavedAddress(), buildSavedAddress({ kind: "other", name: "Mamá" })];
    await renderWithAddresses(addresses, SEARCH_PATH);

    await enterText("Search for an address", "mama");

    expect(await screen.findByRole("button", { name: /Ellauri/ })).toHaveTextContent(/^Mamá/);
  });
});
