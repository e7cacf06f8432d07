import "dayjs/locale/es";

import dayjs from "dayjs";

import { i18n } from "./index";

const METERS_PER_KM = 1000;
const MINUTES_PER_HOUR = 60;
const SECONDS_PER_MINUTE = 60;
const DAY_OFFSETS = { yesterday: -1, today: 0, tomorrow: 1 };
// Five decimals of a degree are about one metre.
const COORDINATE_DIGITS = 5;

// Hermes delegates Intl to the operating system, whose number formats differ between versions.
function formatNumber(value, fractionDigits) {
  const [integerPart, fractionPart] = value.toFixed(fractionDigits).split(".");
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, i18n.t("formats.groupSeparator"));
  return fractionPart
    ? groupedPart + i18n.t("formats.decimalSeparator") + fractionPart
    : groupedPart;
}

/**
 * Formats `amount`, in minor units, with decimals only where it has a fraction: $265, $212.50.
 *
 * @param {number} amount
 * @param {{currencySymbol: string, currencyMinorDigits: number}} currency
 * @param {{hasFixedDecimals?: boolean}} [options] Keeps zero decimals, to align a column.
 */
export function formatPrice(
  amount,
  { currencySymbol, currencyMinorDigits },
  { hasFixedDecimals } = {}
) {
  const sign = amount < 0 ? "−" : "";
  const majorUnits = Math.abs(amount) / 10 ** currencyMinorDigits;
  const fractionDigits =
    Number.isInteger(majorUnits) && !hasFixedDecimals ? 0 : currencyMinorDigits;
  return `${sign}${currencySymbol}${formatNumber(majorUnits, fractionDigits)}`;
}

/** Formats `distanceKm` to the nearest 10 m below one kilometre, and to 0.1 km above. */
export function formatDistance(distanceKm) {
  const meters = Math.round((distanceKm * METERS_PER_KM) / 10) * 10;
  return meters < METERS_PER_KM ? `${meters} m` : `${formatNumber(distanceKm, 1)} km`;
}

export function formatDuration(durationMin) {
  const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
  const minutes = durationMin % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats a whole number of seconds as m:ss. */
export function formatCountdown(totalSeconds) {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  return `${minutes}:${String(seconds).padStart(2, "0")}`;
}

/** Formats the time of day of an ISO 8601 `timestamp` in the phone's time zone. */
export function formatTime(timestamp) {
  return dayjs(timestamp).format(i18n.t("formats.time"));
}

/**
 * Formats an ISO 8601 date, or the day of a timestamp in the phone's time zone.
 *
 * @param {string} value
 * @param {"date" | "day" | "weekday" | "month"} [formatName] "15 Jan 2027", "Fri 15 Jan", "Fri" or
 *   "January 2027".
 */
export function formatDate(value, formatName = "date") {
  return dayjs(value)
    .locale(i18n.language)
    .format(i18n.t(`formats.${formatName}`));
}

/** Names a day: "Yesterday", "Today", "Tomorrow", "Fri 15 Jan" or, in another year, its date. */
export function formatDay(value) {
  const now = dayjs();
  const dayName = Object.keys(DAY_OFFSETS).find((name) =>
    now.add(DAY_OFFSETS[name], "day").isSame(value, "day")
  );
  if (dayName) return i18n.t(`days.${dayName}`);
  return formatDate(value, now.isSame(value, "year") ? "day" : "date");
}

export function formatDateTime(timestamp) {
  return `${formatDay(timestamp)}, ${formatTime(timestamp)}`;
}

/** Formats `weightKg` with the decimals that it has, down to one gram. */
export function formatWeight(weightKg) {
  const [, fractionPart] = weightKg.toFixed(3).split(".");
  return `${formatNumber(weightKg, fractionPart.replace(/0+$/, "").length)} kg`;
}

export function formatRating(ratingAvg) {
  return formatNumber(ratingAvg, 1);
}

/** A deleted account has no `name`. */
export function getFirstName(person) {
  return person.name?.split(" ")[0] ?? i18n.t("job:deletedUser");
}

/** Maps apps read this form in every language. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(COORDINATE_DIGITS)}, ${lng.toFixed(COORDINATE_DIGITS)}`;
}
