import { StyleSheet } from "react-native";

import { useJobAction } from "@/api/jobs";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { usePinLockMessage } from "@/components/job/use-pin-lock-message";
import { useServiceTranslation } from "@/components/request/use-service-translation";
import { spacing } from "@/design/tokens";
import { useJobPin } from "@/state/job-pin-store";

/** The PIN that starts the job, or a way to replace it when this device does not hold it. */
export function PinCard({ job }) {
  const { t } = useServiceTranslation(job.request.service, "job", { keyPrefix: "pin" });
  const pin = useJobPin(job);
  const lockMessage = usePinLockMessage(job);
  const regeneratePin = useJobAction(job.id, "regenerate-pin");

  return (
    <Card tone={lockMessage ? "warning" : "accent"} style={styles.card}>
      {pin && (
        <AppText
          variant="display"
          centered
          // The spaces make a screen reader speak digits instead of one number.
          accessibilityLabel={t("label", { digits: [...pin].join(" ") })}
          style={styles.pin}
        >
          {pin}
        </AppText>
      )}
      <AppText variant="caption" tone={lockMessage ? "warning" : "muted"} centered>
        {lockMessage ?? t(pin ? "instruction" : "missing")}
      </AppText>
      {!pin && job.allowedActions.includes("regenerate_pin") && (
        <Button label={t("regenerate")} onPress={() => regeneratePin.mutateAsync()} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  // The padding balances the letter spacing after the last digit.
  pin: { letterSpacing: spacing.md, paddingLeft: spacing.md }
});
