import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";

export function navigateToReport(job) {
  router.navigate(`/jobs/${job.id}/report`);
}

export function ReportButton({ job }) {
  const { t } = useTranslation("trust");
  return (
    <Button
      variant="text"
      tone="muted"
      label={t("report.title")}
      onPress={() => navigateToReport(job)}
    />
  );
}
