import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { ListRow } from "@/components/list/list-row";
import { RouteSummary } from "@/components/request/route-summary";
import { SERVICE_ICONS } from "@/components/request/services";
import { Row } from "@/components/row";
import { StatusPill } from "@/components/status-pill";
import { useFormats } from "@/components/use-formats";
import { spacing } from "@/design/tokens";

import { hasJobFailed, useJobPhase } from "./job-phase";

/** @param {{ job: import("@/api/schema").JobSummary, onPress: () => void }} props */
export function JobCard({ job, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPrice } = useFormats();
  const phase = useJobPhase(job);
  const { request } = job;

  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        icon={SERVICE_ICONS[request.service]}
        title={t(`services.${request.service}`)}
        subtitle={formatDateTime(job.closedAt ?? request.scheduledAt ?? job.assignedAt)}
      />
      <RouteSummary {...request} numberOfLines={1} />
      <Row wrap gap={spacing.xs} style={styles.footer}>
        <StatusPill {...phase} />
        <AppText variant="heading" tone={hasJobFailed(job) ? "muted" : "default"}>
          {formatPrice(job.agreedPrice)}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingTop: spacing.xs },
  footer: { justifyContent: "space-between", marginTop: spacing.xxs }
});
