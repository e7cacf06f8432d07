import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useOpenJobs } from "@/api/jobs";
import { Banner } from "@/components/banner";
import { SERVICE_ICONS } from "@/components/request/services";

/** Keeps the user's active job as a customer, and its emergency button, one tap away. */
export function CustomerJobBanner() {
  const { t } = useTranslation("providerHome", { keyPrefix: "customerJob" });
  const job = useOpenJobs("customer").data?.find(({ isActive }) => isActive);
  if (!job) return null;

  const { service } = job.request;
  return (
    <Banner
      tone="live"
      icon={SERVICE_ICONS[service]}
      message={t("message", { context: service })}
      actionLabel={t("open")}
      onAction={() => router.navigate(`/jobs/${job.id}`)}
    />
  );
}
