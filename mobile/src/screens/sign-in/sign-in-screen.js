import { useSendCode } from "@/api/auth";
import { PhoneEntryScreen } from "@/components/phone-code/phone-entry-screen";

import { BrandHeader } from "./brand-header";

export function SignInScreen() {
  const sendCode = useSendCode();

  return (
    <PhoneEntryScreen sendCode={sendCode} codePath="/sign-in/code">
      <BrandHeader />
    </PhoneEntryScreen>
  );
}
