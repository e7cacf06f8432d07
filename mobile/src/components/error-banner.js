import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/i18n/error-messages";

import { Banner } from "./banner";

/**
 * Shows a failed call in the user's words, with `onRetry` where repeating the call can succeed. It
 * renders nothing when `error` is null.
 */
export function ErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return null;

  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      actionLabel={t("retry")}
      onAction={error.isTransient ? onRetry : undefined}
    />
  );
}
