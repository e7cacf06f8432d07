import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useTranslation } from "react-i18next";

import { formatDate } from "@/i18n/formats";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { getItemPath, summarizeVerification } from "./checklist";
import { VerificationCard } from "./verification-card";

/** Leads to whatever verification still needs. It renders nothing when there is nothing to do. */
export function VerificationNotice({ provider }) {
  const { t } = useTranslation("onboarding");
  const { stage, itemsToRenew } = summarizeVerification(provider);

  if (provider.eligibleServices.length === 0) {
    const isWaitingForStaff = stage === "inReview" || stage === "suspended";
    return (
      <VerificationCard provider={provider}>
        <Button
          variant={isWaitingForStaff ? "secondary" : "primary"}
          label={t(`stages.${stage}.action`)}
          onPress={openChecklist}
        />
      </VerificationCard>
    );
  }

  return (
    <>
      {itemsToRenew.map((item) => (
        <Banner
          key={item.type}
          icon={CalendarClock}
          message={t(`notices.${item.state}`, {
            name: t(`items.${item.type}.name`),
            date: formatDate(item.current.expiresAt)
          })}
          actionLabel={t("notices.renew")}
          onAction={() => router.navigate(getItemPath(item))}
        />
      ))}
      {stage === "verifiedExceptRides" && (
        <Banner
          message={t("notices.ridesUnavailable")}
          actionLabel={t("notices.open")}
          onAction={openChecklist}
        />
      )}
    </>
  );
}

function openChecklist() {
  router.navigate("/onboarding");
}
