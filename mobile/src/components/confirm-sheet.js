import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/design/tokens";

import { AppText } from "./app-text";
import { Button } from "./button";
import { ErrorBanner } from "./error-banner";
import { Sheet } from "./sheet";

/** Asks before a destructive action. It closes when `onConfirm` succeeds, or shows its error. */
export function ConfirmSheet({
  visible,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  confirmDisabled,
  onConfirm,
  children
}) {
  const { t } = useTranslation();
  const [error, setError] = useState(null);

  function handleClose() {
    setError(null);
    onClose();
  }

  async function handleConfirm() {
    try {
      await onConfirm();
      handleClose();
    } catch (confirmError) {
      setError(confirmError);
    }
  }

  return (
    <Sheet visible={visible} onClose={handleClose} title={title}>
      {Boolean(message) && <AppText tone="muted">{message}</AppText>}
      {children}
      <ErrorBanner error={error} />
      <View style={styles.actions}>
        <Button
          variant="danger"
          label={confirmLabel}
          disabled={confirmDisabled}
          onPress={handleConfirm}
        />
        <Button variant="secondary" label={cancelLabel ?? t("cancel")} onPress={handleClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs }
});
