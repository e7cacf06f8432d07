import { screen } from "@testing-library/react-native";

import { OnboardingScreen } from "@/screens/onboarding/onboarding-screen";
import { fakeApi } from "@test/fake-api";
import { emitEvent } from "@test/fake-web-socket";
import { pressButton, pressElement } from "@test/interactions";
import { renderScreen } from "@test/render";
import {
  buildNewProvider,
  buildPendingProvider,
  buildVerifiedProvider
} from "@test/verification-factories";

async function renderChecklist(provider) {
  fakeApi.on("GET /provider", provider);
  await renderScreen(<OnboardingScreen />);
  await screen.findByText("About you");
}

describe("a user without the provider role", () => {
  beforeEach(async () => {
    fakeApi.fail("GET /provider", 403, "role_required");
    fakeApi.on("PUT /provider", ({ body }) => buildNewProvider(body));
    await renderScreen(<OnboardingScreen />);
  });

  it.each([
    [/^Ride/, "0 of 9 done"],
    [/^Parcel/, "0 of 7 done"]
  ])("gets the checklist for the service %s", async (service, expectedProgress) => {
    await pressElement("checkbox", service);

    await pressButton("Continue");

    expect(await screen.findByRole("progressbar", { name: expectedProgress })).toBeOnTheScreen();
  });

  it("must choose a service", async () => {
    await pressButton("Continue");

    expect(await screen.findByText("Choose at least one service.")).toBeOnTheScreen();
  });
});

it.each([
  ["missing", /Not sent yet/],
  ["pending", /In review/],
  ["rejected", /Not accepted: The photo is blurred/],
  ["approved", /Valid until 15 Mar 2040/],
  ["expiring", /Expires on 15 Mar 2040/],
  ["expired", /Expired on 15 Mar 2040/],
  ["renewalPending", /In review Your current one is valid until 15 Mar 2040/]
])("describes a document in the state %s", async (state, expectedText) => {
  await renderChecklist(buildPendingProvider({ states: { insurance: state } }));

  expect(screen.getByRole("button", { name: /^Insurance/ })).toHaveTextContent(expectedText);
});

it("shows a reviewer's decision when its event arrives", async () => {
  await renderChecklist(buildPendingProvider({ states: { face: "pending" } }));
  fakeApi.on("GET /provider", buildVerifiedProvider());

  await emitEvent("provider.update", {});

  expect(await screen.findByText("You're verified")).toBeOnTheScreen();
});

it("asks for the vehicle before its documents", async () => {
  await renderChecklist(buildNewProvider());

  expect(screen.getAllByText("Add your vehicle first")).toHaveLength(2);
  expect(screen.queryByRole("button", { name: /Add your vehicle first/ })).toBeNull();
});

it.each([
  ["Next: ID front", "/onboarding/documents/id_front", buildNewProvider()],
  ["Next: Vehicle details", "/onboarding/vehicle", buildPendingProvider({ vehicle: null })],
  [
    "Renew: Insurance",
    "/onboarding/documents/insurance",
    buildVerifiedProvider({ states: { insurance: "expiring" } })
  ],
  ["Go to requests", "/", buildVerifiedProvider()]
])("has the main action %j, which opens %s", async (label, expectedPath, provider) => {
  await renderChecklist(provider);

  await pressButton(label);

  expect(screen).toHavePathname(expectedPath);
});

it("tells a suspended provider, and does not lead to requests", async () => {
  await renderChecklist(buildPendingProvider({ status: "suspended" }));

  expect(screen.getByText("Your account is suspended")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Go to requests" })).toBeNull();
});
