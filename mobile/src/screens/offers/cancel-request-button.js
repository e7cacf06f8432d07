import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCancelRequest } from "@/api/requests";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";

export function CancelRequestButton({ requestId }) {
  const { t } = useTranslation("offers", { keyPrefix: "cancel" });
  const cancelRequest = useCancelRequest(requestId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        variant="text"
        tone="muted"
        label={t("action")}
        accessibilityLabel={t("open")}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t("title")}
        message={t("message")}
        confirmLabel={t("confirm")}
        cancelLabel={t("keep")}
        onConfirm={() => cancelRequest.mutateAsync()}
      />
    </>
  );
}
