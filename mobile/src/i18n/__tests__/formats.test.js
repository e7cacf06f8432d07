import { i18n } from "@/i18n";
import {
  formatCountdown,
  formatDistance,
  formatDuration,
  formatPrice,
  formatTime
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
