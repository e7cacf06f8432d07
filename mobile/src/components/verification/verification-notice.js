import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useTranslation } from "react-i18next";

import { formatDate } from "@/i18n/formats";

import { Banner } from "../banner";
import { Button } from "../button";
import { getItemPath, summarizeVerification } from "./checklist";
import { VerificationCard } from "./verification-card";

/** Leads to whatever verification still needs. It renders nothing when there is nothing to do. */
export function VerificationNotice({ provider }) {
  const { t } = useTranslation("onboarding");
  const verification = summarizeVerification(provider);
  const { stage, itemsToRenew } = verification;
  if (stage === "suspended") return null;

  if (provider.eligibleServices.length === 0) {
    return (
      <VerificationCard verification={verification}>
        <Button
          variant={stage === "inReview" ? "secondary" : "primary"}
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
