import CircleX from "lucide-react-native/icons/circle-x";

import { OutcomeScreen } from "@/components/outcome-screen";
import { PostAgainButton } from "@/components/post-again-button";
import { useServiceTranslation } from "@/components/use-service-translation";

import { useOtherParty } from "./use-other-party";

export function CancelledJobScreen({ job }) {
  const { t } = useServiceTranslation(job.request.service, "job", { keyPrefix: "cancelled" });
  const otherParty = useOtherParty(job);
  const wasCancelledByOtherParty = job.cancelledBy === otherParty.id;

  return (
    <OutcomeScreen
      icon={CircleX}
      tone="warning"
      title={
        wasCancelledByOtherParty ? t("byOtherParty", { name: otherParty.firstName }) : t("title")
      }
      message={job.cancelledBy ? t("reason", { reason: job.cancelReason }) : t("byServer")}
      action={job.role === "customer" && <PostAgainButton request={job.request} />}
    />
  );
}
