import { Redirect, useLocalSearchParams } from "expo-router";

import { useSendCode, useVerifyCode } from "@/api/auth";
import { CodeEntryScreen } from "@/components/phone-code/code-entry-screen";

export function CodeScreen() {
  const { phone, resendAfterSeconds } = useLocalSearchParams();
  const sendCode = useSendCode();
  const verifyCode = useVerifyCode();
  if (!phone) return <Redirect href="/sign-in" />;

  return (
    <CodeEntryScreen
      phone={phone}
      resendAfterSeconds={Number(resendAfterSeconds) || 0}
      sendCode={sendCode}
      verifyCode={verifyCode}
    />
  );
}
