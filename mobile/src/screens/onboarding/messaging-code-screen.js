import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useSendMessagingCode, useVerifyMessagingCode } from "@/api/verification";
import { CodeEntryScreen } from "@/components/phone-code/code-entry-screen";

export function MessagingCodeScreen() {
  const { t } = useTranslation("onboarding");
  const sendCode = useSendMessagingCode();
  const verifyCode = useVerifyMessagingCode();

  function handleVerified() {
    toast.success(t("messaging.success"));
    router.dismissTo("/onboarding");
  }

  return (
    <CodeEntryScreen
      phonePath="/onboarding/messaging-number"
      sendCode={sendCode}
      verifyCode={verifyCode}
      onVerified={handleVerified}
    />
  );
}
