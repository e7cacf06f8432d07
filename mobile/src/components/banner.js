import CircleAlert from "lucide-react-native/icons/circle-alert";
import { StyleSheet } from "react-native";

import { iconSizes, MIN_TOUCH_SIZE, radii, spacing, tones } from "@/design/tokens";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Row } from "./row";
import { useAnnouncement } from "./use-announcement";

/** An inline notice with an optional action, which wraps below the text where space is short. */
export function Banner({
  message,
  tone = "warning",
  icon: Icon = CircleAlert,
  actionLabel,
  onAction,
  isAnnounced = true,
  style
}) {
  const { color, fill, border } = tones[tone];
  useAnnouncement(isAnnounced ? message : null);

  return (
    <Row
      wrap
      gap={0}
      style={[styles.banner, { backgroundColor: fill, borderColor: border }, style]}
    >
      <Row style={styles.content}>
        <Icon color={color} size={iconSizes.md} />
        <AppText accessibilityRole="alert" variant="caption" style={styles.message}>
          {message}
        </AppText>
      </Row>
      {onAction && <Button variant="text" tone={tone} label={actionLabel} onPress={onAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: "flex-end",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
    borderWidth: 1
  },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 200, minHeight: MIN_TOUCH_SIZE },
  message: { flex: 1, marginVertical: spacing.xxs }
});
