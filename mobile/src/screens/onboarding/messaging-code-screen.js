import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useSendMessagingCode, useVerifyMessagingCode } from "@/api/verification";
import { CodeEntryScreen } from "@/components/phone-code/code-entry-screen";

export function MessagingCodeScreen() {
  const { t } = useTranslation("onboarding");
  const { phone, resendAfterSeconds } = useLocalSearchParams();
  const sendCode = useSendMessagingCode();
  const verifyCode = useVerifyMessagingCode();
  if (!phone) return <Redirect href="/onboarding/messaging-number" />;

  function handleVerified() {
    toast.success(t("messaging.success"));
    router.dismissTo("/onboarding");
  }

  return (
    <CodeEntryScreen
      phone={phone}
      resendAfterSeconds={Number(resendAfterSeconds) || 0}
      sendCode={sendCode}
      verifyCode={verifyCode}
      onVerified={handleVerified}
    />
  );
}
