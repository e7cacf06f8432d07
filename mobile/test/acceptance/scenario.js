/** Arranges users and records on the real server, and acts as the party who is not on screen. */
import { randomUUID } from "node:crypto";

import { create } from "axios";

import { ELLAURI_350, TEATRO_SOLIS } from "@test/factories";
import { createFakeLocation } from "@test/fake-adapters";
import { renderApp } from "@test/render";

import { httpAdapter } from "./app-network";

const KM_PER_DEGREE_OF_LATITUDE = 111.195;

const OFFERED_PRICE = 25000;

/** Returns an axios instance that resolves to response bodies. */
export function createClient(token) {
  const client = create({
    adapter: httpAdapter,
    baseURL: process.env.EXPO_PUBLIC_API_URL,
    headers: token ? { Authorization: `Bearer ${token}` } : {}
  });
  client.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      throw new Error(
        `${config.method} ${config.url}: ${JSON.stringify(response?.data ?? message)}`
      );
    }
  );
  return client;
}

async function createUser(route, options) {
  const credentials = await createClient().post(route, options);
  return { ...credentials, client: createClient(credentials.token) };
}

export function createCustomer() {
  return createUser("/test/users", { name: `Ana ${generateSurname()}` });
}

/** Tests share one city, so a unique name tells a test's request from the others nearby. */
function generateSurname() {
  return randomUUID().replace(/[^a-f]/g, "");
}

export function createProvider(options) {
  return createUser("/test/providers", { name: "Carlos Méndez", ...options });
}

/** Returns the position `distanceKm` north of the default pickup. */
export function buildPositionNorth(distanceKm) {
  return { lat: TEATRO_SOLIS.lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE, lng: TEATRO_SOLIS.lng };
}

/** Creates a verified car provider who is online, `distanceKm` north of the pickup. */
export async function createOnlineProvider({ distanceKm = 1, ...options } = {}) {
  const provider = await createProvider(options);
  const position = buildPositionNorth(distanceKm);
  await provider.client.put("/provider/availability", { online: true, ...position });
  return { ...provider, position };
}

export function postRide(customer, overrides) {
  return customer.client.post("/requests", {
    id: randomUUID(),
    service: "ride",
    pickup: TEATRO_SOLIS,
    dropoff: ELLAURI_350,
    offeredPrice: OFFERED_PRICE,
    ...overrides
  });
}

export function postOffer(provider, request, price = OFFERED_PRICE) {
  return provider.client.post(`/requests/${request.id}/offers`, { id: randomUUID(), price });
}

/** Creates a ride between two new users, and advances it to `status`. `job` includes the PIN. */
export async function createJob(status) {
  const [customer, provider] = await Promise.all([createCustomer(), createOnlineProvider()]);
  const offer = await postOffer(provider, await postRide(customer));
  const job = await customer.client.post(`/offers/${offer.id}/accept`);

  const actionCount = ["assigned", "arrived", "started", "completed"].indexOf(status);
  for (const action of ["arrive", "start", "complete"].slice(0, actionCount)) {
    await provider.client.post(
      `/jobs/${job.id}/${action}`,
      action === "start" ? { pin: job.pin } : {}
    );
  }
  return { customer, provider, job };
}

/** Renders the app, signed in as `user`. */
export async function openApp(user, { adapters, ...options } = {}) {
  return renderApp({
    user: await user.client.get("/me"),
    token: user.token,
    adapters: { location: createFakeLocation({ position: user.position }), ...adapters },
    ...options
  });
}
