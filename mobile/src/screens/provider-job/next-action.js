import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useJobAction } from "@/api/jobs";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { AgreedPrice } from "@/components/job/agreed-price";
import { Sheet } from "@/components/sheet";

import { PinForm } from "./pin-form";

/** The control for the forward step that the server allows. */
export function NextAction({ job }) {
  const { allowedActions } = job;
  if (allowedActions.includes("arrive")) return <ArriveButton job={job} />;
  if (allowedActions.includes("start")) return <PinForm job={job} />;
  if (allowedActions.includes("complete")) return <CompleteButton job={job} />;
  return null;
}

function ArriveButton({ job }) {
  const { t } = useTranslation("providerJob");
  const markArrived = useJobAction(job.id, "arrive");
  return <Button label={t("arrive")} onPress={() => markArrived.mutateAsync()} />;
}

/** Asks first, because completion is final and stops the live position. */
function CompleteButton({ job }) {
  const { t } = useTranslation("providerJob", { keyPrefix: "complete" });
  const completeJob = useJobAction(job.id, "complete");
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <Button label={t("open")} onPress={() => setIsSheetVisible(true)} />
      <Sheet visible={isSheetVisible} onClose={closeSheet} title={t("title")}>
        <AgreedPrice job={job} />
        <ErrorBanner error={completeJob.error} />
        <Button
          label={t("confirm")}
          loading={completeJob.isPending}
          onPress={() => completeJob.mutate()}
        />
        <Button variant="secondary" label={t("keep")} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
