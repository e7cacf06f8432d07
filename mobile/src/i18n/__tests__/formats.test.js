import { i18n } from "@/i18n";
import {
  formatCountdown,
  formatDay,
  formatDistance,
  formatDuration,
  formatPrice,
  formatTime,
  formatWeight
} from "@/i18n/formats";
import { buildConfig } from "@test/factories";

afterEach(() => i18n.changeLanguage("en"));

it.each([
  ["en", 26500, "$265"],
  ["en", 120050, "$1,200.50"],
  ["en", -25, "−$0.25"],
  ["es", 120050, "$1.200,50"],
  ["es", 123456700, "$1.234.567"]
])("formats a price in %s: %d as %s", async (language, amount, expectedText) => {
  await i18n.changeLanguage(language);

  expect(formatPrice(amount, buildConfig())).toBe(expectedText);
});

it("keeps the zero decimals of a price with hasFixedDecimals", () => {
  expect(formatPrice(6000, buildConfig(), { hasFixedDecimals: true })).toBe("$60.00");
});

it("formats a price in a currency without minor digits", () => {
  expect(formatPrice(4500, buildConfig({ currencyMinorDigits: 0 }))).toBe("$4,500");
});

it.each([
  [0.054, "50 m"],
  [0.996, "1.0 km"],
  [4.23, "4.2 km"]
])("formats %d km as %s", (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});

it.each([
  [17, "17 min"],
  [60, "1 h"],
  [135, "2 h 15 min"]
])("formats %d minutes as %s", (durationMin, expectedText) => {
  expect(formatDuration(durationMin)).toBe(expectedText);
});

it.each([
  [5, "0:05"],
  [600, "10:00"]
])("formats a countdown of %d seconds as %s", (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});

it.each([
  ["en", "2:30 PM"],
  ["es", "14:30"]
])("formats a time in %s as %s", async (language, expectedText) => {
  await i18n.changeLanguage(language);

  expect(formatTime(new Date(2027, 0, 15, 14, 30).toISOString())).toBe(expectedText);
});

it.each([
  ["en", "2027-01-08", "Today"],
  ["en", "2027-01-09", "Tomorrow"],
  ["en", "2027-01-15", "Fri 15 Jan"],
  ["es", "2027-01-15", "vie. 15 ene"],
  ["en", "2026-12-15", "15 Dec 2026"]
])("on 8 January 2027, names a day in %s: %s as %s", async (language, date, expectedText) => {
  await i18n.changeLanguage(language);
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 30) });

  expect(formatDay(date)).toBe(expectedText);
});

it.each([
  [2.5, "2.5 kg"],
  [0.125, "0.125 kg"],
  [1200, "1,200 kg"]
])("formats %d kg as %s", (weightKg, expectedText) => {
  expect(formatWeight(weightKg)).toBe(expectedText);
});
