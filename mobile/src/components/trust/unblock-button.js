import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useUnblockUser } from "@/api/blocks";
import { Button } from "@/components/button";

export function UnblockButton({ userId, name }) {
  const { t } = useTranslation("trust", { keyPrefix: "unblock" });
  const unblockUser = useUnblockUser();

  async function handlePress() {
    await unblockUser.mutateAsync(userId);
    toast.success(t("done", { name }));
  }

  return (
    <Button
      variant="text"
      label={t("action")}
      accessibilityLabel={t("label", { name })}
      onPress={handlePress}
    />
  );
}
