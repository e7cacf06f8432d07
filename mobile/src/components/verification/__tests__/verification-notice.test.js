import { screen } from "@testing-library/react-native";

import { VerificationNotice } from "@/components/verification/verification-notice";
import { VerificationRow } from "@/components/verification/verification-row";
import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";
import { buildNewProvider, buildVerifiedProvider } from "@test/verification-factories";

function renderInsuranceNotice(insurance) {
  const provider = buildVerifiedProvider({ states: { insurance } });
  return renderScreen(<VerificationNotice provider={provider} />);
}

it("leads an unverified provider to the checklist", async () => {
  await renderScreen(<VerificationNotice provider={buildNewProvider()} />);

  await pressButton("Continue verification");

  expect(screen).toHavePathname("/onboarding");
});

it.each([
  ["expiring", "Insurance expires on 15 Mar 2040. Renew it to keep working."],
  ["renewalRejected", "Insurance expires on 15 Mar 2040, and its renewal wasn't accepted."]
])("warns about a document in the state %s", async (state, expectedText) => {
  await renderInsuranceNotice(state);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
});

it("opens the renewal of an expiring document", async () => {
  await renderInsuranceNotice("expiring");

  await pressButton("Renew");

  expect(screen).toHavePathname("/onboarding/documents/insurance");
});

it.each(["approved", "renewalPending"])("does not warn in the state %s", async (state) => {
  await renderInsuranceNotice(state);

  expect(screen.queryByRole("alert")).toBeNull();
});

it("says why a courier without a licence sees no rides", async () => {
  const provider = buildVerifiedProvider({
    services: ["ride", "parcel"],
    eligibleServices: ["parcel"],
    states: { licence: "missing" }
  });

  await renderScreen(<VerificationNotice provider={provider} />);

  expect(screen.getByRole("alert")).toHaveTextContent(/Rides start when your licence/);
});

it("opens the checklist from the menu row, which shows the stage", async () => {
  fakeApi.on("GET /provider", buildVerifiedProvider());
  await renderScreen(<VerificationRow />);

  await pressButton(/You're verified/);

  expect(screen).toHavePathname("/onboarding");
});

it("tells a suspended provider the reason", async () => {
  const provider = buildVerifiedProvider({
    status: "suspended",
    eligibleServices: [],
    suspensionReason: "Unsafe driving."
  });

  await renderScreen(<VerificationNotice provider={provider} />);

  expect(screen.getByText("Reason: Unsafe driving.")).toBeOnTheScreen();
});
