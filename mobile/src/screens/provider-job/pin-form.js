import { useState } from "react";

import { useIsOffline } from "@/api/connection-status";
import { useJobAction } from "@/api/jobs";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { CodeInput } from "@/components/form/code-input";
import { usePinLockMessage } from "@/components/job/use-pin-lock-message";
import { useServiceTranslation } from "@/components/request/use-service-translation";
import { getErrorMessage } from "@/i18n/error-messages";

const PIN_LENGTH = 4;

/** Submits on the last digit. The button repeats an attempt that did not reach the server. */
export function PinForm({ job }) {
  const { t } = useServiceTranslation(job.request.service, "providerJob", { keyPrefix: "pin" });
  const startJob = useJobAction(job.id, "start");
  const lockMessage = usePinLockMessage(job);
  const isOffline = useIsOffline();
  const [pin, setPin] = useState("");
  const warning = lockMessage ?? (isOffline ? t("offline") : null);

  function submitPin(enteredPin) {
    if (isOffline || startJob.isPending) return;
    startJob.mutate({ pin: enteredPin }, { onError: clearRefusedPin });
  }

  function clearRefusedPin(error) {
    if (!error.isTransient) setPin("");
  }

  function describeError(error) {
    if (warning || !error || isLockError(error)) return undefined;
    if (error.code === "network_error") return t("offline");
    if (error.code === "wrong_pin") return t("wrong", { count: error.details.attemptsLeft });
    return getErrorMessage(error);
  }

  return (
    <>
      <AppText variant="label" tone={warning ? "warning" : "default"}>
        {warning ?? t("label")}
      </AppText>
      <CodeInput
        label={t("label")}
        length={PIN_LENGTH}
        value={pin}
        onChange={setPin}
        onComplete={submitPin}
        editable={!lockMessage}
        error={describeError(startJob.error)}
        hint={job.pinAttemptsLeft > 0 ? t("attemptsLeft", { count: job.pinAttemptsLeft }) : null}
      />
      <Button
        label={t("start")}
        disabled={isOffline || pin.length < PIN_LENGTH}
        loading={startJob.isPending}
        onPress={() => submitPin(pin)}
      />
    </>
  );
}

/** The lock's countdown reports these errors, and it disappears when the lock ends. */
function isLockError(error) {
  return error.code === "pin_locked" || error.details.attemptsLeft === 0;
}
