import { z } from "zod/v3";

import { VEHICLE_DOCUMENT_TYPES } from "@/components/verification/checklist";
import { parseWeightInput } from "@/i18n/number-input";

const MAX_TEXT_LENGTH = 40;
const MAX_PLATE_LENGTH = 12;
const MAX_CAPACITY_KG = 30_000;

export const vehicleSchema = z.object({
  kind: z.string(),
  make: createTextSchema("onboarding:vehicle.errors.make"),
  model: createTextSchema("onboarding:vehicle.errors.model"),
  colour: createTextSchema("onboarding:vehicle.errors.colour"),
  plate: z
    .string()
    .trim()
    .max(MAX_PLATE_LENGTH, "onboarding:vehicle.errors.plateTooLong")
    .refine((plate) => normalizePlate(plate) !== "", "onboarding:vehicle.errors.plate"),
  capacityKg: z
    .string()
    .transform(parseWeightInput)
    .refine(isValidCapacity, "onboarding:vehicle.errors.capacity"),
  photoUrl: z.string({ message: "onboarding:vehicle.errors.photo" })
});

function isValidCapacity(capacityKg) {
  return Number.isInteger(capacityKg) && capacityKg >= 1 && capacityKg <= MAX_CAPACITY_KG;
}

/** Converts the saved `vehicle`, or null, to the form's values. */
export function getVehicleValues(vehicle) {
  return {
    kind: vehicle?.kind ?? "car",
    make: vehicle?.make ?? "",
    model: vehicle?.model ?? "",
    colour: vehicle?.colour ?? "",
    plate: vehicle?.plate ?? "",
    capacityKg: String(vehicle?.capacityKg ?? ""),
    photoUrl: vehicle?.photoUrl ?? null
  };
}

/** Whether saving `kind` and `plate` replaces a vehicle that has an insurance or an inspection. */
export function retiresDocuments({ vehicle, checklist }, { kind, plate }) {
  if (!vehicle) return false;
  const isSameVehicle =
    kind === vehicle.kind && normalizePlate(plate) === normalizePlate(vehicle.plate);
  const hasDocuments = checklist.some(
    (item) => VEHICLE_DOCUMENT_TYPES.includes(item.type) && (item.current || item.submission)
  );
  return !isSameVehicle && hasDocuments;
}

function createTextSchema(requiredMessage) {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(MAX_TEXT_LENGTH, "onboarding:vehicle.errors.textTooLong");
}

/** Returns the form in which the server compares plates: upper case, letters and digits only. */
function normalizePlate(plate) {
  return plate.toUpperCase().replace(/[^\p{L}\p{N}]/gu, "");
}
