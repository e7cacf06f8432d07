import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { getServerTime } from "@/api/server-clock";
import { Button } from "@/components/button";
import { startRequestDraft } from "@/state/request-draft-store";

/** Opens New request, prefilled from `request`. */
export function PostAgainButton({ request, variant }) {
  const { t } = useTranslation("job");

  function handlePress() {
    startRequestDraft(getDraftFields(request));
    router.replace("/requests/new");
  }

  return <Button variant={variant} label={t("postAgain")} onPress={handlePress} />;
}

function getDraftFields(request) {
  const isScheduledInFuture = Date.parse(request.scheduledAt) > getServerTime();
  return {
    service: request.service,
    pickup: request.pickup,
    dropoff: request.dropoff,
    stops: request.stops,
    notes: request.notes,
    sizeClass: request.sizeClass,
    weightKg: request.weightKg,
    photoUrl: request.photoUrl,
    recipientName: request.recipientName ?? "",
    scheduledAt: isScheduledInFuture ? request.scheduledAt : null,
    offeredPrice: request.offeredPrice
  };
}
