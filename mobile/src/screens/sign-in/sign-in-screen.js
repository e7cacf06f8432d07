import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { getCountryCallingCode } from "libphonenumber-js";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useSendCode } from "@/api/auth";
import { useConfig } from "@/api/config";
import { createPhoneSchema } from "@/components/account/schemas";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { FormTextField } from "@/components/form-text-field";
import { Screen } from "@/components/screen";

import { BrandHeader } from "./brand-header";
import { useCooldown } from "./use-cooldown";

export function SignInScreen() {
  const { t } = useTranslation("signIn");
  const { country } = useConfig().data;
  const sendCode = useSendCode();
  const [resendSeconds, startResendCooldown] = useCooldown();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ phone: createPhoneSchema(country) })),
    defaultValues: { phone: "" }
  });
  const hasTypedPrefix = useWatch({ control, name: "phone" }).includes("+");

  const submitForm = handleSubmit(({ phone }) => {
    // The server refuses a second code this soon, and the first one is still valid.
    if (resendSeconds > 0 && sendCode.isSuccess && sendCode.variables.phone === phone) {
      openCodeScreen(phone, resendSeconds);
      return;
    }
    sendCode.mutate(
      { phone },
      {
        onSuccess: ({ resendAfterSeconds }) => {
          startResendCooldown(resendAfterSeconds);
          openCodeScreen(phone, resendAfterSeconds);
        }
      }
    );
  });

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={sendCode.error} onRetry={submitForm} />
          <Button label={t("sendCode")} loading={sendCode.isPending} onPress={submitForm} />
        </>
      }
    >
      <BrandHeader />
      <FormTextField
        control={control}
        name="phone"
        label={t("phone")}
        hint={t("phoneHint")}
        prefix={
          !hasTypedPrefix && <AppText variant="strong">+{getCountryCallingCode(country)}</AppText>
        }
        keyboardType="phone-pad"
        autoComplete="tel"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}

function openCodeScreen(phone, resendAfterSeconds) {
  router.navigate({ pathname: "/sign-in/code", params: { phone, resendAfterSeconds } });
}
