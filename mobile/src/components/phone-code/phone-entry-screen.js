import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { getCountryCallingCode } from "libphonenumber-js";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { useConfig } from "@/api/config";
import { useIsOffline } from "@/api/connection-status";
import { createPhoneSchema } from "@/components/account/schemas";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { FormTextField } from "@/components/form/form-text-field";
import { Screen } from "@/components/layout/screen";

import { useCooldown } from "./use-cooldown";

/**
 * Passes a typed number to the `sendCode` mutation, then opens the route `codePath` with the
 * parameters `phone` and `resendAfterSeconds`. `children` render above the field.
 */
export function PhoneEntryScreen({
  sendCode,
  codePath,
  initialPhone = "",
  children,
  ...screenProps
}) {
  const { t } = useTranslation("signIn");
  const { country } = useConfig().data;
  const isOffline = useIsOffline();
  const [recipientPhone, setRecipientPhone] = useState(null);
  const [resendSeconds, startResendCooldown] = useCooldown();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ phone: createPhoneSchema(country) })),
    defaultValues: { phone: initialPhone }
  });
  const hasTypedPrefix = useWatch({ control, name: "phone" }).includes("+");

  function openCodeScreen(phone, resendAfterSeconds) {
    router.navigate({ pathname: codePath, params: { phone, resendAfterSeconds } });
  }

  const submitForm = handleSubmit(({ phone }) => {
    // The server refuses a second code this soon, and the first one is still valid.
    if (resendSeconds > 0 && phone === recipientPhone) {
      openCodeScreen(phone, resendSeconds);
      return;
    }
    sendCode.mutate(
      { phone },
      {
        onSuccess: ({ resendAfterSeconds }) => {
          setRecipientPhone(phone);
          startResendCooldown(resendAfterSeconds);
          openCodeScreen(phone, resendAfterSeconds);
        }
      }
    );
  });

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {!isOffline && <ErrorBanner error={sendCode.error} onRetry={submitForm} />}
          <Button
            label={t("sendCode")}
            disabled={isOffline}
            loading={sendCode.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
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
