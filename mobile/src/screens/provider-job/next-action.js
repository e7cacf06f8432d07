import { useTranslation } from "react-i18next";

import { useJobAction } from "@/api/jobs";
import { useDebouncedValue } from "@/api/use-debounced-value";
import { Button } from "@/components/button";
import { getJobPhase, isJobUpcoming } from "@/components/job/job-phase";
import { SetOffButton } from "@/components/job/set-off-button";
import { markPickedUp } from "@/outbox/job-progress";
import { setPassedStopCount, usePassedStopCount } from "@/state/ride-progress-store";

import { CompleteButton } from "./complete-button";
import { PinForm } from "./pin-form";

// Each step's button replaces the previous one, and would receive the second tap of a double tap.
const DOUBLE_TAP_INTERVAL_MS = 400;

/** The control for the forward step that the server allows. A ride's stops precede its completion. */
export function NextAction({ job }) {
  const { allowedActions, request } = job;
  const passedStopCount = usePassedStopCount(job.id);
  const stepKey = `${getJobPhase(job)}:${passedStopCount}`;
  const isNewStep = useDebouncedValue(stepKey, DOUBLE_TAP_INTERVAL_MS) !== stepKey;
  const buttonProps = { job, disabled: isNewStep };

  if (isJobUpcoming(job)) return <SetOffButton job={job} />;
  if (allowedActions.includes("arrive")) return <ArriveButton {...buttonProps} />;
  if (allowedActions.includes("start")) return <PinForm job={job} />;
  if (allowedActions.includes("pick_up")) return <PickUpButton {...buttonProps} />;
  if (!allowedActions.includes("complete")) return null;
  if (passedStopCount < request.stops.length) {
    return <PassStopButton {...buttonProps} stopNumber={passedStopCount + 1} />;
  }
  return <CompleteButton {...buttonProps} />;
}

function ArriveButton({ job, disabled }) {
  const { t } = useTranslation("providerJob");
  const markArrived = useJobAction(job.id, "arrive");
  return (
    <Button label={t("arrive")} disabled={disabled} onPress={() => markArrived.mutateAsync()} />
  );
}

function PickUpButton({ job, disabled }) {
  const { t } = useTranslation("providerJob");
  return <Button label={t("pickUp")} disabled={disabled} onPress={() => markPickedUp(job.id)} />;
}

function PassStopButton({ job, stopNumber, disabled }) {
  const { t } = useTranslation("providerJob");
  return (
    <Button
      label={t("stops.done", { number: stopNumber })}
      disabled={disabled}
      onPress={() => setPassedStopCount(job.id, stopNumber)}
    />
  );
}
