import { StyleSheet } from "react-native";

import { iconSizes, radii, spacing, tones } from "@/design/tokens";

import { AppText } from "./app-text";
import { Row } from "./row";

export function StatusPill({ label, tone = "muted", icon: Icon, style, ...textProps }) {
  const { color, fill } = tones[tone];

  return (
    <Row gap={spacing.xxs} style={[styles.pill, { backgroundColor: fill }, style]}>
      {Icon && <Icon color={color} size={iconSizes.sm} />}
      <AppText variant="label" tone={tone} style={styles.label} {...textProps}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full
  },
  label: { flexShrink: 1 }
});
