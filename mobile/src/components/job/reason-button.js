import { useState } from "react";

import { Button } from "@/components/button";
import { Chip } from "@/components/chip";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { TextField } from "@/components/form/text-field";
import { useServiceTranslation } from "@/components/request/use-service-translation";
import { Row } from "@/components/row";
import { spacing } from "@/design/tokens";

const MAX_REASON_LENGTH = 300;

/**
 * A button that asks why a job must close, and passes the answer to `onConfirm`.
 *
 * @param {object} props
 * @param {string} props.textKey The section of the "job" namespace that holds the texts.
 * @param {string[]} props.reasonKeys The preset reasons. A typed reason is always offered too.
 * @param {(reason: string) => Promise<unknown>} props.onConfirm
 */
export function ReasonButton({ job, textKey, reasonKeys, onConfirm }) {
  const { t } = useServiceTranslation(job.request.service, "job");
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [reasonKey, setReasonKey] = useState(null);
  const [typedReason, setTypedReason] = useState("");

  const presetReason = reasonKey && t(`reasons.${reasonKey}`);
  const reason = reasonKey === "other" ? typedReason.trim() : presetReason;

  return (
    <>
      <Button
        variant="text"
        tone="muted"
        label={t(`${textKey}.open`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message.${job.role}`)}
        confirmLabel={t(`${textKey}.confirm`)}
        cancelLabel={t(`${textKey}.keep`)}
        confirmDisabled={!reason}
        onConfirm={() => onConfirm(reason)}
      >
        <Row wrap gap={spacing.xs}>
          {[...reasonKeys, "other"].map((key) => (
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
