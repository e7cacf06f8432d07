import { z } from "zod/v3";

import { formatPhone, parsePhoneInput } from "@/i18n/phone";

export const MAX_NAME_LENGTH = 80;
export const MAX_CONTACT_COUNT = 3;

const nameSchema = z
  .string()
  .trim()
  .min(1, "profile:nameRequired")
  .max(MAX_NAME_LENGTH, "common:nameTooLong");

export const identitySchema = z.object({
  photoUrl: z.string({ message: "profile:photoRequired" }),
  name: nameSchema
});

/** Accepts a number as people in `country` type it, and outputs it in E.164. */
export function createPhoneSchema(country) {
  return z
    .string()
    .transform((text) => parsePhoneInput(text, country))
    .pipe(z.string({ message: "common:invalidPhone" }));
}

export function createContactsSchema(country) {
  const contactSchema = z.object({ label: nameSchema, phone: createPhoneSchema(country) });
  return z.object({ contacts: z.array(contactSchema) });
}

/** Converts the emergency contacts of `account` to the form's `contacts` value. */
export function getContactValues(account, country) {
  return account.emergencyContacts.map(({ label, phone }) => ({
    label,
    phone: formatPhone(phone, country)
  }));
}
