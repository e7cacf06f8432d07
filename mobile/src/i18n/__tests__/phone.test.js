import * as fc from "fast-check";

import { formatPhone, parsePhoneInput } from "@/i18n/phone";

it.each([
  "099 123 456",
  "+598 99 123 456",
  "+598 099-123-456",
  "99123456",
  "00598 99123456",
  " (099) 123.456 ",
  "\u202a+598\u00a099\u00a0123\u00a0456\u202c"
])("parses %j as +59899123456", (text) => {
  expect(parsePhoneInput(text, "UY")).toBe("+59899123456");
});

it.each(["", "099 123", "099 123 456 789", "call me"])("returns null for %j", (text) => {
  expect(parsePhoneInput(text, "UY")).toBeNull();
});

it.each([
  ["+59899123456", "099 123 456"],
  ["+34612345678", "+34 612 34 56 78"]
])("formats %s as %j in Uruguay", (phone, expectedText) => {
  expect(formatPhone(phone, "UY")).toBe(expectedText);
});

it("parses every formatted mobile number back to itself", () => {
  fc.assert(
    fc.property(fc.integer({ min: 91_000_000, max: 99_999_999 }), (nationalNumber) => {
      const phone = `+598${nationalNumber}`;
      expect(parsePhoneInput(formatPhone(phone, "UY"), "UY")).toBe(phone);
    }),
    { seed: 598 }
  );
});
