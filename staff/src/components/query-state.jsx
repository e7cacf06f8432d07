import { CloudOff, LoaderCircle, RefreshCw } from "lucide-react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Notice } from "@/components/notice";
import { getErrorMessage } from "@/i18n/error-messages";

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <div className="empty-state muted" role="status">
      <LoaderCircle className="spinner" />
      {t("common.loading")}
    </div>
  );
}

/** Renders `children(data)` once `query` has data, and keeps that data when a refetch fails. */
export function QueryState({ query, children }) {
  const { t } = useTranslation();
  if (query.isPending) return <LoadingState />;
  if (query.isLoadingError) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="error"
        title={t("common.loadFailed")}
        message={getErrorMessage(query.error)}
      >
        <Button icon={RefreshCw} onClick={query.refetch}>
          {t("common.retry")}
        </Button>
      </EmptyState>
    );
  }
  return (
    <>
      {query.isRefetchError && <Notice tone="warning">{t("common.refreshFailed")}</Notice>}
      {children(query.data)}
    </>
  );
}
