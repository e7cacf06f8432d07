import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isConflict } from "@/api/query-client";
import { Button } from "@/components/button";
import { ErrorNotice, Notice } from "@/components/notice";
import { ReasonDialog } from "@/components/reason-dialog";

/**
 * A staff action that needs a written reason: its button, its dialog and its result. The draft
 * survives a cancelled dialog. Keep the component mounted and clear `isAvailable` to hide the
 * button, so that the result stays visible.
 *
 * @param {object} props
 * @param {string} props.textKey The translation key under which the action's texts are.
 * @param {import("@tanstack/react-query").UseMutationResult} props.mutation Takes the reason.
 */
export function ReasonAction({
  textKey,
  mutation,
  isAvailable = true,
  successMessage,
  onSuccess,
  variant,
  icon,
  shortcut,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState("");

  function openDialog() {
    mutation.reset();
    setIsOpen(true);
  }

  function submitReason() {
    mutation.mutate(reason.trim(), {
      onSuccess(result) {
        setIsOpen(false);
        setReason("");
        onSuccess?.(result);
      },
      onError(error) {
        if (!isConflict(error)) return;
        setIsOpen(false);
        setReason("");
      }
    });
  }

  return (
    <>
      {!isOpen && <ErrorNotice error={mutation.error} takesFocus />}
      {!isOpen && mutation.isSuccess && successMessage && (
        <Notice tone="success" takesFocus>
          {successMessage}
        </Notice>
      )}
      {isAvailable && (
        <Button
          variant={variant}
          icon={icon}
          shortcut={shortcut}
          isBusy={mutation.isPending}
          onClick={openDialog}
        >
          {t(`${textKey}.action`)}
        </Button>
      )}
      {isOpen && (
        <ReasonDialog
          textKey={textKey}
          variant={variant}
          mutation={mutation}
          reason={reason}
          onChange={setReason}
          onSubmit={submitReason}
          onClose={() => setIsOpen(false)}
          {...dialogProps}
        />
      )}
    </>
  );
}
