const { randomUUID } = require("node:crypto");

const { callApi, createProvider, createUser, generateName } = require("./api");

const PICKUP = { lat: -34.9044, lng: -56.1882, label: "Yaguarón 1407" };
const DROPOFF = { lat: -34.9237, lng: -56.1589, label: "José Ellauri 350" };
const PRICE = 25000;

/** Posts `body` with the client-generated id that a create route requires. */
function createRecord(user, path, body) {
  return callApi("POST", path, { user, body: { id: randomUUID(), ...body } });
}

async function createStartedJob({ customerName = generateName("Ana"), requestFields } = {}) {
  const customer = await createUser({ name: customerName });
  const provider = await createProvider({ name: generateName("Carlos") });
  await callApi("PUT", "/provider/availability", {
    user: provider,
    body: { online: true, lat: PICKUP.lat, lng: PICKUP.lng }
  });
  const request = await createRecord(customer, "/requests", {
    service: "ride",
    pickup: PICKUP,
    dropoff: DROPOFF,
    offeredPrice: PRICE,
    ...requestFields
  });
  const offer = await createRecord(provider, `/requests/${request.id}/offers`, { price: PRICE });
  const job = await callApi("POST", `/offers/${offer.id}/accept`, { user: customer });
  await callApi("POST", `/jobs/${job.id}/arrive`, { user: provider });
  await callApi("POST", `/jobs/${job.id}/start`, { user: provider, body: { pin: job.pin } });
  return { customer, customerName, provider, job };
}

function sendPosition(user, { lat, lng }) {
  const points = [{ lat, lng, at: new Date().toISOString() }];
  return callApi("POST", "/track-points", { user, body: { points } });
}

function sendMessage(user, job, message) {
  return createRecord(user, `/threads/${job.threadId}/messages`, message);
}

function createReport(user, job, description = "I left my bag on the back seat.") {
  return createRecord(user, `/jobs/${job.id}/reports`, { category: "lost_item", description });
}

function createSafetyEvent(user, job) {
  return createRecord(user, "/safety-events", {
    jobId: job.id,
    kind: "call",
    lat: PICKUP.lat,
    lng: PICKUP.lng,
    at: new Date().toISOString()
  });
}

module.exports = {
  DROPOFF,
  PICKUP,
  createReport,
  createSafetyEvent,
  createStartedJob,
  sendMessage,
  sendPosition
};
