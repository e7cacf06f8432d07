import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSignOut } from "@/api/auth";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";

export function SignOutButton() {
  const { t } = useTranslation("profile", { keyPrefix: "signOut" });
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="text"
        tone="muted"
        icon={LogOut}
        label={t("action")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t("title")}
        message={t("message")}
        confirmLabel={t("confirm")}
        onConfirm={signOut.mutateAsync}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
