import { buildJob, buildShipmentRequest, buildTimestamp } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/render";

import { mockRequestFormApi } from "./request-form";

async function postAgain(request) {
  const job = buildJob({ request, status: "completed", isActive: false, allowedActions: [] });
  fakeApi.on(`GET /jobs/${job.id}`, job);
  await renderApp({ url: `/jobs/${job.id}/detail` });

  for (const name of ["Post again", "Continue", "Continue", "Post request"])
    await pressButton(name);
  return fakeApi.getRequests("POST /requests")[0].body;
}

beforeEach(mockRequestFormApi);

it("repeats the details and the price of a shipment", async () => {
  const fields = {
    service: "freight",
    sizeClass: "large",
    weightKg: 1250,
    photoUrl: "/files/sofa",
    recipientName: "Sofía",
    scheduledAt: buildTimestamp(3600),
    offeredPrice: 30000
  };

  expect(await postAgain(buildShipmentRequest(fields))).toMatchObject(fields);
});

it("drops a scheduled time that has passed", async () => {
  const request = buildShipmentRequest({ service: "freight", scheduledAt: buildTimestamp(-60) });

  expect((await postAgain(request)).scheduledAt).toBeNull();
});
