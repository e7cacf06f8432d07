import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { AgreedPrice } from "@/components/job/agreed-price";
import { ExpandableImage } from "@/components/photo/expandable-image";

/** The price and proof photo of a successful job, or the reason why the job failed. */
export function OutcomeCard({ job }) {
  const { t } = useTranslation("rate");

  if (job.outcome) {
    return job.outcomeReason ? (
      <Card tone="warning">
        <AppText>{t("reason", { reason: job.outcomeReason })}</AppText>
      </Card>
    ) : null;
  }
  return (
    <Card tone="success">
      <AgreedPrice job={job} />
      {job.proofPhotoUrl && (
        <ExpandableImage url={job.proofPhotoUrl} label={t("proofPhoto")} style={styles.photo} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 96 }
});
