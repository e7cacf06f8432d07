import { i18n, locale } from "./index";

const TIME_UNITS = [
  { unit: "day", seconds: 86_400 },
  { unit: "hour", seconds: 3600 },
  { unit: "minute", seconds: 60 },
  { unit: "second", seconds: 1 }
];

const relativeTimeFormat = new Intl.RelativeTimeFormat(locale);
// A date without a time parses as midnight UTC, which is the previous day in western time zones.
const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: "long", timeZone: "UTC" });

/** Formats `offsetSeconds` from now in its largest whole unit. A negative offset is in the past. */
export function formatRelativeTime(offsetSeconds) {
  const { unit, seconds } =
    TIME_UNITS.find((item) => item.seconds <= Math.abs(offsetSeconds)) ?? TIME_UNITS.at(-1);
  return relativeTimeFormat.format(Math.trunc(offsetSeconds / seconds), unit);
}

/** Formats a YYYY-MM-DD `date`. */
export function formatDate(date) {
  return dateFormat.format(new Date(date));
}

/** A deleted account has neither a name nor a phone number. A new one lacks only the name. */
export function formatName({ name, phone }) {
  return name ?? i18n.t(phone === null ? "common.deletedUser" : "common.unnamedUser");
}

export function formatVehicle({ make, model, colour }) {
  return `${make} ${model} · ${colour}`;
}

export function formatServices(services) {
  return services.map((service) => i18n.t(`services.${service}`)).join(", ");
}

export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
