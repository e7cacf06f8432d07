import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing, tones } from "@/design/tokens";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { IconCircle } from "@/components/icon-circle";
import { Row } from "@/components/row";
import { STAGE_APPEARANCES } from "./appearance";
import { summarizeVerification } from "./checklist";

const SEGMENT_COLORS = {
  missing: colors.border,
  blocked: colors.border,
  pending: tones.live.border,
  rejected: colors.error,
  approved: colors.success,
  expiring: colors.warning,
  expired: colors.error
};

/** Shows the verification stage of `provider` and its progress, above `children`. */
export function VerificationCard({ provider, children }) {
  const { t } = useTranslation("onboarding");
  const { stage, requiredItems, nextItem } = summarizeVerification(provider);
  const { icon, tone } = STAGE_APPEARANCES[stage];
  const message = t(`stages.${stage}.message`, {
    context: nextItem?.state,
    name: nextItem && t(`items.${nextItem.type}.name`)
  });
  const hasProgress = stage !== "notStarted" && stage !== "suspended";

  return (
    <Card tone={tone}>
      <Row>
        <IconCircle icon={icon} tone={tone} />
        <AppText variant="strong" style={styles.title}>
          {t(`stages.${stage}.title`)}
        </AppText>
      </Row>
      {Boolean(provider.suspensionReason) && (
        <AppText>{t("stages.suspended.reason", { reason: provider.suspensionReason })}</AppText>
      )}
      <AppText variant="caption" tone="muted">
        {message}
      </AppText>
      {hasProgress && <ChecklistProgress items={requiredItems} />}
      {children}
    </Card>
  );
}

/** One segment per item, in the colour of its state. */
function ChecklistProgress({ items }) {
  const { t } = useTranslation("onboarding", { keyPrefix: "progress" });
  const pendingCount = items.filter((item) => item.state === "pending").length;
  const label = t(pendingCount > 0 ? "withPending" : "withoutPending", {
    doneCount: items.filter((item) => item.isDone).length,
    totalCount: items.length,
    pendingCount
  });

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      style={styles.progress}
    >
      <Row gap={spacing.xxs}>
        {items.map(({ type, state }) => (
          <View key={type} style={[styles.segment, { backgroundColor: SEGMENT_COLORS[state] }]} />
        ))}
      </Row>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  progress: { gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.full }
});
