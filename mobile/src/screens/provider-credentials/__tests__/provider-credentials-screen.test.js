import { screen } from "@testing-library/react-native";

import { ProviderCredentialsScreen } from "@/screens/provider-credentials/provider-credentials-screen";
import { buildPage, buildProviderSummary, buildTimestamp, buildVehicle } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

const BLOCK_ROUTE = "POST /me/blocked-users";
const PROVIDER = buildProviderSummary({
  providerSince: buildTimestamp(),
  passedChecks: ["id_front", "id_back", "insurance"],
  vehicle: buildVehicle(),
  recentRatings: [{ stars: 4, comment: "Careful driver", createdAt: buildTimestamp() }]
});

beforeEach(async () => {
  fakeApi.on("GET /offers/o1/provider", PROVIDER);
  await renderScreen(<ProviderCredentialsScreen offerId="o1" />);
  await screen.findByText("Martín Silva");
});

it.each(["ID document", "SBA 1234", "Careful driver"])("shows %j", (text) => {
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it("omits a check that the provider has not passed", () => {
  expect(screen.queryByText("Professional licence")).not.toBeOnTheScreen();
});

it("blocks the provider after a confirmation", async () => {
  fakeApi.on(BLOCK_ROUTE, () => fakeApi.on("GET /me/blocked-users", buildPage([PROVIDER])));
  await pressButton("Block Martín");

  await pressButton("Yes, block");

  await screen.findByRole("button", { name: "Unblock Martín" });
  expect(fakeApi.getRequests(BLOCK_ROUTE)).toMatchObject([{ body: { userId: PROVIDER.id } }]);
});
