import { useSendCode, useVerifyCode } from "@/api/auth";
import { CodeEntryScreen } from "@/components/phone-code/code-entry-screen";

export function CodeScreen() {
  const sendCode = useSendCode();
  const verifyCode = useVerifyCode();

  return <CodeEntryScreen phonePath="/sign-in" sendCode={sendCode} verifyCode={verifyCode} />;
}
