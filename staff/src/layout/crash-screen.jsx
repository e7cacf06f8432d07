import { CircleAlert, RefreshCw } from "lucide-react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";

export function CrashScreen() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={t("crash.title")}
      message={t("crash.message")}
    >
      <Button icon={RefreshCw} onClick={() => window.location.reload()}>
        {t("crash.reload")}
      </Button>
    </EmptyState>
  );
}
