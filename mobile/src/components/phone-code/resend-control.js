import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { formatCountdown } from "@/i18n/formats";

import { useCooldown } from "./use-cooldown";

/** Counts down to when the server allows another code, then offers to send it. */
export function ResendControl({ phone, sendCode, initialSeconds, isHidden, onSent }) {
  const { t } = useTranslation("signIn");
  const [remainingSeconds, startCooldown] = useCooldown(initialSeconds);

  async function resendCode() {
    const { resendAfterSeconds } = await sendCode.mutateAsync({ phone });
    startCooldown(resendAfterSeconds);
    toast.success(t("resent"));
    onSent();
  }

  if (isHidden) return null;
  if (remainingSeconds === 0)
    return <Button variant="text" label={t("resend")} onPress={resendCode} />;

  return (
    <AppText variant="caption" tone="muted" centered>
      {t("resendIn", { time: formatCountdown(remainingSeconds) })}
    </AppText>
  );
}
