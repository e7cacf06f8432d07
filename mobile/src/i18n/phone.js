import { parsePhoneNumberFromString } from "libphonenumber-js/min";

/**
 * Returns the typed number in E.164, or null if it is not a valid number. A number without an
 * international prefix belongs to `country`, an ISO 3166 code.
 */
export function parsePhoneInput(text, country) {
  const phoneNumber = parsePhoneNumberFromString(text, country);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 `phone` for display, with its prefix only if it is from outside `country`. */
export function formatPhone(phone, country) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.country === country
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
