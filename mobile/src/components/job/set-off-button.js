import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";

import { useJobAction } from "@/api/jobs";
import { Button } from "@/components/button";
import { FieldMessage } from "@/components/form/field-message";
import { useSecondsSince } from "@/components/use-server-time";
import { formatDateTime } from "@/i18n/formats";

/** No event marks `earliestActivationAt`, so the clock decides until `job` is fetched again. */
export function useCanSetOff(job) {
  const secondsSinceEarliest = useSecondsSince(job.earliestActivationAt);
  return job.allowedActions.includes("activate") || secondsSinceEarliest > 0;
}

/** Makes an upcoming job active. Until that is allowed, it is disabled and says from when. */
export function SetOffButton({ job }) {
  const { t } = useTranslation("providerJob", { keyPrefix: "setOff" });
  const activateJob = useJobAction(job.id, "activate");
  const canSetOff = useCanSetOff(job);

  return (
    <>
      <Button
        icon={Navigation}
        label={t("label")}
        disabled={!canSetOff}
        onPress={() => activateJob.mutateAsync()}
      />
      <FieldMessage
        centered
        hint={
          canSetOff ? t("hint") : t("notYet", { time: formatDateTime(job.earliestActivationAt) })
        }
      />
    </>
  );
}
