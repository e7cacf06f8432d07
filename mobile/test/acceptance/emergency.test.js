import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { pressButton } from "@test/interactions";
import { getWhatsAppDraft } from "@test/opened-links";
import { restartApp, waitUntilPersisted } from "@test/restart";

import { appNetwork, restoreNetwork } from "./app-network";
import { createClient, createJob, openApp } from "./scenario";

const CONTACT_BUTTON = "Share live location with Mamá on WhatsApp";

/** Opens a started job as its party with `role`, who has one emergency contact. */
async function openJob(role) {
  const { job, [role]: user } = await createJob("started");
  await user.client.put("/me/emergency-contacts", {
    items: [{ label: "Mamá", phone: "+59899222222" }]
  });
  const app = await openApp(user, { role });
  await screen.findByText("Trip in progress");
  return { app, job };
}

async function waitForSafetyEvents(job) {
  const { token } = await createClient().post("/test/users", { isReviewer: true });
  return waitFor(async () => {
    const { items } = await createClient(token).get("/staff/safety-events", {
      params: { limit: 100 }
    });
    const events = items.filter(({ jobId }) => jobId === job.id);
    expect(events).not.toEqual([]);
    return events;
  });
}

function fetchSharedLocation() {
  const [path] = getWhatsAppDraft().text.match(/\/t\/\S+/);
  return createClient().get(`${path}/location`);
}

it.each(["customer", "provider"])("stores a safety event when the %s shares", async (role) => {
  const { job } = await openJob(role);

  await pressButton("Emergency");
  await pressButton(CONTACT_BUTTON);

  expect(await waitForSafetyEvents(job)).toMatchObject([{ kind: "share", userId: job[role].id }]);
});

it("opens WhatsApp with a link that follows the customer's phone", async () => {
  const position = { lat: -34.9131, lng: -56.1822 };
  const { app } = await openJob("customer");
  await pressButton("Emergency");
  appNetwork.state = "offline";
  await pressButton(CONTACT_BUTTON);

  await restoreNetwork();

  await waitFor(async () => {
    await app.adapters.location.moveTo(position);
    expect(await fetchSharedLocation()).toMatchObject(position);
  });
});

describe("a call after an offline restart", () => {
  async function callAfterOfflineRestart() {
    const { app, job } = await openJob("provider");
    await waitUntilPersisted("shareToken");
    appNetwork.state = "offline";
    await restartApp(app);
    await pressButton("Emergency");
    await pressButton("Call emergency");
    return job;
  }

  it("opens the dialer", async () => {
    await callAfterOfflineRestart();

    expect(Linking.openURL).toHaveBeenCalledWith("tel:911");
  });

  it("is logged once when the connection returns", async () => {
    const job = await callAfterOfflineRestart();

    await restoreNetwork();

    expect(await waitForSafetyEvents(job)).toMatchObject([{ kind: "call" }]);
  });
});
