import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useIsUploading } from "@/api/files";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { ErrorBanner } from "@/components/error-banner";

import { navigateBack } from "./back-button";
import { Screen } from "./screen";

/**
 * A screen that passes the values of `form` to `mutation`, and goes back when that succeeds. It
 * asks before a back navigation discards unsaved changes.
 */
export function EditScreen({
  title,
  form,
  mutation,
  onSubmit = mutation.mutate,
  submitLabel,
  successMessage,
  footerContent,
  children
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUploading = useIsUploading();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState(null);
  const submitForm = form.handleSubmit((values) => onSubmit(values));

  usePreventRemove(isDirty && !mutation.isSuccess, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (!mutation.isSuccess) return;
    toast.success(successMessage ?? t("saved"));
    navigateBack();
  }, [mutation.isSuccess, successMessage, t]);

  return (
    <Screen
      title={title}
      hasBackButton
      footer={
        <>
          {footerContent}
          <ErrorBanner error={mutation.error} />
          <Button
            label={submitLabel ?? t("save")}
            loading={isUploading || mutation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
      <ConfirmSheet
        visible={blockedAction !== null}
        title={t("discard.title")}
        message={t("discard.message")}
        confirmLabel={t("discard.confirm")}
        cancelLabel={t("discard.cancel")}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
