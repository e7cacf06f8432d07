import { useServiceTranslation } from "@/components/request/use-service-translation";

import { useOtherParty } from "./use-other-party";

/** Returns a `title` that says who cancelled `job`, and a `message` that says why. */
export function useCancellationText(job) {
  const { t } = useServiceTranslation(job.request.service, "job", { keyPrefix: "cancelled" });
  const { id: otherPartyId, firstName } = useOtherParty(job);
  return {
    title: job.cancelledBy === otherPartyId ? t("byOtherParty", { name: firstName }) : t("title"),
    message: job.cancelledBy ? t("reason", { reason: job.cancelReason }) : t("byServer")
  };
}
