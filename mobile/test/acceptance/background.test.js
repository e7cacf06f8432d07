import { randomUUID } from "node:crypto";

import { signIn } from "@/state/auth-store";
import { createFakeAdapters } from "@test/fake-adapters";
import { restartHeadless } from "@test/headless-app";

import { createCustomer, createJob, createOnlineProvider, postOffer, postRide } from "./scenario";

const FIX_INTERVAL_MS = 30_000;

/** Starts the provider's app without a screen or a socket, and runs its location task once. */
async function startHeadlessProvider({ client, token, position }) {
  const firstAdapters = createFakeAdapters();
  await signIn({ token, userId: (await client.get("/me")).id });
  const { location, pushGateway } = await restartHeadless(firstAdapters);
  let timestamp = 0;

  function runTask(positions = [position]) {
    return location.runTask(
      positions.map((fix) => {
        timestamp += FIX_INTERVAL_MS;
        return { ...fix, timestamp };
      })
    );
  }

  await runTask();
  return { location, pushGateway, runTask };
}

it("notifies an idle provider that their offer was accepted", async () => {
  const [customer, provider] = await Promise.all([createCustomer(), createOnlineProvider()]);
  const offer = await postOffer(provider, await postRide(customer));
  const { pushGateway, runTask } = await startHeadlessProvider(provider);
  const job = await customer.client.post(`/offers/${offer.id}/accept`);

  await runTask();

  expect(pushGateway.payloads.get(`/jobs/${job.id}`).title).toBe("Ana accepted your $250 offer");
});

it("notifies an idle provider of a nearby request", async () => {
  const [customer, provider] = await Promise.all([createCustomer(), createOnlineProvider()]);
  await postRide(customer);

  const { pushGateway } = await startHeadlessProvider(provider);

  // Other tests' requests are just as near, so this matches any request.
  expect([...pushGateway.payloads.keys()]).toContainEqual(expect.stringMatching(/^\/nearby\//));
});

it("notifies of a chat message with its text", async () => {
  const { customer, provider, job } = await createJob("assigned");
  const { pushGateway, runTask } = await startHeadlessProvider(provider);
  const threadPath = `/threads/${job.threadId}`;
  await customer.client.post(`${threadPath}/messages`, { id: randomUUID(), text: "Blue door" });

  await runTask();

  expect(pushGateway.payloads.get(threadPath)).toMatchObject({ title: "Ana", body: "Blue door" });
});

it("shows the customer the newest of 60 points", async () => {
  const { customer, provider, job } = await createJob("started");
  const { runTask } = await startHeadlessProvider(provider);
  const positions = Array.from({ length: 60 }, (_, index) => ({
    lat: -34.9,
    lng: -56.2 + index / 1000
  }));

  await runTask(positions);

  const { providerPosition } = await customer.client.get(`/jobs/${job.id}`);
  expect(providerPosition).toMatchObject(positions.at(-1));
});

it("stops the updates when the job of an offline provider is cancelled", async () => {
  const { customer, provider, job } = await createJob("assigned");
  const { location, runTask } = await startHeadlessProvider(provider);
  await provider.client.put("/provider/availability", { online: false });
  await customer.client.post(`/jobs/${job.id}/cancel`, { reason: "My plans changed" });

  await runTask();

  expect(location.isUpdating).toBe(false);
});
