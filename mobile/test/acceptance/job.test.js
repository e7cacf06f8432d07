import { screen, waitFor } from "@testing-library/react-native";

import { createFakeLocation } from "@test/fake-adapters";
import { enterText, pressButton } from "@test/interactions";
import { restartApp } from "@test/restart";

import {
  createCustomer,
  createJob,
  createOnlineProvider,
  openApp,
  postOffer,
  postRide
} from "./scenario";
import { NodeWebSocket } from "./node-web-socket";

const PIN_LABEL = "Enter customer PIN";

async function enterWrongPin(job) {
  await enterText(PIN_LABEL, job.pin === "0000" ? "1111" : "0000");
  await waitFor(() => expect(screen.getByLabelText(PIN_LABEL)).toHaveDisplayValue(""));
}

async function getJobStatus(user, job) {
  return (await user.client.get(`/jobs/${job.id}`)).status;
}

describe("the PIN", () => {
  it("locks entry for 5 minutes after five wrong attempts, and the job stays arrived", async () => {
    const { provider, job } = await createJob("assigned");
    await openApp(provider, { role: "provider" });
    await pressButton("Arrived");

    for (let attempt = 1; attempt <= 5; attempt += 1) await enterWrongPin(job);

    expect(await screen.findByText(/Entry unlocks in (5:0\d|4:\d\d)/)).toBeOnTheScreen();
    expect(screen.getByLabelText(PIN_LABEL)).toBeDisabled();
    expect(await getJobStatus(provider, job)).toBe("arrived");
  });

  it("starts an arrived job", async () => {
    const { provider, job } = await createJob("arrived");
    await openApp(provider, { role: "provider" });

    await enterText(PIN_LABEL, job.pin);

    await screen.findByText("Trip in progress");
    expect(await getJobStatus(provider, job)).toBe("started");
  });

  it("is restored with the job after the app is killed", async () => {
    const customer = await createCustomer();
    await postOffer(await createOnlineProvider(), await postRide(customer));
    const app = await openApp(customer);
    await pressButton(/^Accept \$/);
    const pin = (await screen.findByLabelText(/^Your PIN is/)).props.children;

    await restartApp(app);

    expect(await screen.findByText(pin)).toBeOnTheScreen();
  });
});

describe("the live position in a started job", () => {
  const position = { lat: -34.9131, lng: -56.1822 };

  it("is reported by the provider's app", async () => {
    const { customer, provider, job } = await createJob("started");

    await openApp(provider, {
      role: "provider",
      adapters: { location: createFakeLocation({ position }) }
    });

    await waitFor(async () => {
      const { providerPosition } = await customer.client.get(`/jobs/${job.id}`);
      expect(providerPosition).toMatchObject(position);
    });
  });

  it("moves the marker in the customer's app", async () => {
    const { customer, provider, job } = await createJob("arrived");
    await openApp(customer);
    await screen.findByText("Carlos has arrived");
    await provider.client.post(`/jobs/${job.id}/start`, { pin: job.pin });
    await screen.findByText("Trip in progress");

    await provider.client.post("/track-points", {
      points: [{ ...position, at: new Date().toISOString() }]
    });

    await waitFor(() =>
      expect(screen.getByTestId("provider-marker").props.position).toMatchObject(position)
    );
  });
});

it("shows a cancellation that happened while the customer was disconnected", async () => {
  const { customer, provider, job } = await createJob("assigned");
  await openApp(customer);
  await screen.findByText("Carlos is on the way");
  await provider.client.post(`/jobs/${job.id}/arrive`);
  await screen.findByText("Carlos has arrived");

  NodeWebSocket.latest.terminate();
  await provider.client.post(`/jobs/${job.id}/cancel`, { reason: "Flat tyre" });

  expect(await screen.findByText("Carlos cancelled the trip")).toBeOnTheScreen();
});
