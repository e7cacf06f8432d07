import { randomUUID } from "node:crypto";

export const TEATRO_SOLIS = { lat: -34.9077, lng: -56.201, label: "Teatro Solís" };
export const ELLAURI_350 = { lat: -34.9237, lng: -56.1589, label: "José Ellauri 350" };

export function buildPage(items = []) {
  return { items, nextCursor: null };
}

export function buildConfig(overrides) {
  return {
    currency: "UYU",
    currencySymbol: "$",
    currencyMinorDigits: 2,
    country: "UY",
    timeZone: "America/Montevideo",
    averageSpeedKmh: 15,
    emergencyNumber: "911",
    shareUrlPrefix: "https://trato.test/t/",
    mapCentre: { lat: -34.9058, lng: -56.1913 },
    ...overrides
  };
}

export function buildUser(overrides) {
  return {
    id: randomUUID(),
    phone: "+59899123456",
    name: "Lucía Pereira",
    photoUrl: "/files/customer-photo",
    roles: ["customer"],
    ratingAvg: 4.8,
    ratingCount: 12,
    emergencyContacts: [],
    ...overrides
  };
}

/** Returns the ISO time `offsetSeconds` from now. */
export function buildTimestamp(offsetSeconds = 0) {
  return new Date(Date.now() + offsetSeconds * 1000).toISOString();
}

export function buildUserSummary(overrides) {
  const { id, name, photoUrl, ratingAvg, ratingCount } = buildUser();
  return { id, name, photoUrl, ratingAvg, ratingCount, ...overrides };
}

export function buildProviderSummary(overrides) {
  return buildUserSummary({ name: "Martín Silva", ratingAvg: 4.9, tripCount: 132, ...overrides });
}

export function buildVehicle(overrides) {
  return {
    id: randomUUID(),
    kind: "car",
    make: "Chevrolet",
    model: "Onix",
    colour: "White",
    plate: "SBA 1234",
    capacityKg: 300,
    photoUrl: null,
    ...overrides
  };
}

/** @returns {import("@/api/schema").ProviderDetail} */
export function buildProvider(overrides) {
  return {
    userId: randomUUID(),
    status: "verified",
    services: ["ride"],
    eligibleServices: ["ride"],
    radiusKm: 10,
    online: true,
    positionTimedOut: false,
    tripCount: 132,
    vehicle: buildVehicle(),
    checklist: [],
    ...overrides
  };
}

/** @returns {import("@/api/schema").RequestDetail} */
export function buildRequest(overrides) {
  const customer = buildUserSummary();
  return {
    id: randomUUID(),
    customerId: customer.id,
    customer,
    service: "ride",
    status: "open",
    createdAt: buildTimestamp(),
    scheduledAt: null,
    expiresAt: buildTimestamp(600),
    pickup: TEATRO_SOLIS,
    dropoff: ELLAURI_350,
    stops: [],
    distanceKm: 5,
    durationMin: 20,
    notes: "",
    weightKg: null,
    sizeClass: null,
    photoUrl: null,
    recipientName: null,
    referencePrice: 26500,
    minPrice: 15900,
    maxPrice: 53000,
    offeredPrice: 26500,
    currency: "UYU",
    jobId: null,
    pendingOfferCount: 0,
    pickupDistanceKm: 3,
    myOffer: null,
    ...overrides
  };
}

export function buildShipmentRequest(overrides) {
  return buildRequest({
    service: "parcel",
    sizeClass: "medium",
    weightKg: 2.5,
    photoUrl: "/files/shipment-photo",
    recipientName: "Sofía Rodríguez",
    ...overrides
  });
}

/** @returns {import("@/api/schema").SavedAddressDetail} */
export function buildSavedAddress(overrides) {
  return { id: randomUUID(), kind: "home", name: null, ...ELLAURI_350, ...overrides };
}

/** @returns {import("@/api/schema").OfferDetail} */
export function buildOffer(overrides) {
  return {
    id: randomUUID(),
    requestId: randomUUID(),
    threadId: randomUUID(),
    price: 30000,
    kind: "counter",
    etaMin: 6,
    status: "pending",
    createdAt: buildTimestamp(),
    provider: buildProviderSummary(),
    vehicle: buildVehicle(),
    ...overrides
  };
}

/** @returns {import("@/api/schema").JobDetail} */
export function buildJob(overrides) {
  const request = overrides?.request ?? buildRequest({ status: "matched" });
  return {
    id: randomUUID(),
    requestId: request.id,
    offerId: randomUUID(),
    threadId: randomUUID(),
    request,
    role: "customer",
    status: "assigned",
    outcome: null,
    isActive: true,
    agreedPrice: 30000,
    assignedAt: buildTimestamp(),
    closedAt: null,
    customer: request.customer,
    provider: buildProviderSummary(),
    vehicle: buildVehicle(),
    allowedActions: ["regenerate_pin", "cancel"],
    timeline: [{ status: "assigned", at: buildTimestamp() }],
    providerPosition: null,
    pinVersion: 1,
    pinAttemptsLeft: 5,
    pinLockedUntil: null,
    cancelledBy: null,
    cancelReason: null,
    myRating: null,
    earliestActivationAt: null,
    outcomeReason: null,
    proofPhotoUrl: null,
    shareToken: "share-token",
    recipientToken: null,
    sharesLocation: false,
    ...overrides
  };
}
