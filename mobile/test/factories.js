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
    emergencyNumber: "911",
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
