import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useJobAction } from "@/api/jobs";
import { Button } from "@/components/button";
import { Chip } from "@/components/chip";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { Row } from "@/components/row";
import { TextField } from "@/components/text-field";
import { colors, radii, spacing } from "@/design/tokens";

const MAX_REASON_LENGTH = 300;
const REASON_KEYS = {
  customer: ["plansChanged", "longWait", "wrongVehicle", "other"],
  provider: ["customerAbsent", "vehicleProblem", "pickupUnreachable", "other"]
};

/** A button over the map that asks for the required reason, then cancels the job. */
export function CancelJobButton({ job }) {
  const { t } = useTranslation("job", { keyPrefix: "cancel" });
  const cancelJob = useJobAction(job.id, "cancel");
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [reasonKey, setReasonKey] = useState(null);
  const [typedReason, setTypedReason] = useState("");

  const presetReason = reasonKey && t(`reasons.${reasonKey}`);
  const reason = reasonKey === "other" ? typedReason.trim() : presetReason;

  return (
    <>
      <Button
        compact
        variant="secondary"
        label={t("open")}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t("title")}
        confirmLabel={t("confirm")}
        cancelLabel={t("keep")}
        confirmDisabled={!reason}
        onConfirm={() => cancelJob.mutateAsync({ reason })}
      >
        <Row wrap gap={spacing.xs}>
          {REASON_KEYS[job.role].map((key) => (
            <Chip
              key={key}
              label={t(`reasons.${key}`)}
              selected={key === reasonKey}
              onPress={() => setReasonKey(key)}
            />
          ))}
        </Row>
        {reasonKey === "other" && (
          <TextField
            label={t("reasonLabel")}
            value={typedReason}
            onChangeText={setTypedReason}
            maxLength={MAX_REASON_LENGTH}
            autoFocus
          />
        )}
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.floating
  }
});
