import CircleX from "lucide-react-native/icons/circle-x";
import EyeOff from "lucide-react-native/icons/eye-off";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useDeleteAccount } from "@/api/account";
import { useOpenJobs } from "@/api/jobs";
import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { Screen } from "@/components/layout/screen";
import { ListRow } from "@/components/list/list-row";

const EFFECT_APPEARANCES = {
  removed: { icon: UserRoundX, tone: "error" },
  cancelled: { icon: CircleX, tone: "warning" },
  anonymised: { icon: EyeOff, tone: "accent" },
  retained: { icon: MessagesSquare, tone: "accent" }
};

export function DeleteAccountScreen() {
  const { t } = useTranslation("trust", { keyPrefix: "deleteAccount" });
  const deleteAccount = useDeleteAccount();
  const { data: customerJobs = [] } = useOpenJobs("customer");
  const { data: providerJobs = [] } = useOpenJobs("provider");
  const [isConfirming, setIsConfirming] = useState(false);
  const hasOpenJobs = customerJobs.length + providerJobs.length > 0;

  async function confirmDeletion() {
    await deleteAccount.mutateAsync();
    toast.success(t("done"));
  }

  const footer = (
    <>
      {hasOpenJobs && <Banner message={t("openJobs")} />}
      <Button
        variant="danger"
        label={t("action")}
        disabled={hasOpenJobs}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen hasBackButton title={t("title")} footer={footer}>
      <AppText tone="muted">{t("intro")}</AppText>
      <Card>
        {Object.entries(EFFECT_APPEARANCES).map(([effect, appearance]) => (
          <ListRow
            key={effect}
            {...appearance}
            title={t(`effects.${effect}.title`)}
            subtitle={t(`effects.${effect}.text`)}
          />
        ))}
      </Card>
      <ConfirmSheet
        visible={isConfirming}
        title={t("confirmTitle")}
        message={t("confirmMessage")}
        confirmLabel={t("confirm")}
        cancelLabel={t("keep")}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
