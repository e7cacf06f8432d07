import { screen } from "@testing-library/react-native";
import { Share } from "react-native";

import { ActiveJobScreen } from "@/screens/active-job/active-job-screen";
import { buildJob, buildShipmentRequest } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { renderJobScreen } from "@test/render-job";

function renderShipment(overrides) {
  const request = buildShipmentRequest();
  return renderJobScreen(ActiveJobScreen, buildJob({ id: "j1", request, ...overrides }));
}

it("shares the recipient's link", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderShipment({ recipientToken: "recipient-token" });

  await pressButton("Share tracking with the recipient");

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining("https://trato.test/t/recipient-token")
  });
});

it("does not say that the provider is on the way before they set off", async () => {
  await renderShipment({ isActive: false });

  expect(screen.getByRole("header")).toHaveTextContent("Booked with Martín");
});

it("lets the customer end a started job early", async () => {
  fakeApi.on("POST /jobs/j1/complete", buildJob({ id: "j1", status: "completed" }));
  await renderShipment({ status: "picked_up", allowedActions: ["end_early"] });
  await pressButton("End early");
  await pressButton("My plans changed");

  await pressButton("Yes, end it now");

  expect(fakeApi.getRequests("POST /jobs/j1/complete")).toMatchObject([
    { body: { outcome: "ended_early", reason: "My plans changed" } }
  ]);
});
