import dayjs from "dayjs";
import { z } from "zod/v3";

import { getServerTime } from "@/api/server-clock";
import { MAX_NAME_LENGTH } from "@/components/account/schemas";

export const SIZE_CLASSES = ["small", "medium", "large", "extra_large"];

const MAX_WEIGHT_KG = 30_000;
const MAX_SCHEDULE_DAYS = 30;

/** Returns the bounds of `scheduledAt` at this moment. */
export function getScheduleRange() {
  const now = dayjs(getServerTime());
  return { minimumDate: now.toDate(), maximumDate: now.add(MAX_SCHEDULE_DAYS, "day").toDate() };
}

function isInScheduleRange(timestamp) {
  const { minimumDate, maximumDate } = getScheduleRange();
  const date = new Date(timestamp);
  return minimumDate < date && date <= maximumDate;
}

export const deliverySchema = z.object({
  recipientName: z.string().trim().max(MAX_NAME_LENGTH, "common:nameTooLong")
});

export const loadSchema = deliverySchema.extend({
  sizeClass: z.enum(SIZE_CLASSES, { message: "shipment:size.required" }),
  weightKg: z
    .number({ message: "shipment:weight.invalid" })
    .positive("shipment:weight.invalid")
    .max(MAX_WEIGHT_KG, "shipment:weight.tooHeavy"),
  scheduledAt: z.string().refine(isInScheduleRange, "shipment:schedule.outOfRange").nullable()
});
