import { StyleSheet } from "react-native";

import { colors, iconSizes, MIN_TOUCH_SIZE, radii, spacing, tones } from "@/design/tokens";

import { AppText } from "./app-text";
import { ScalePressable } from "./scale-pressable";

/** One option of a small set, cyan when `selected`. */
export function Chip({ label, selected = false, icon: Icon, style, ...pressableProps }) {
  const tone = selected ? "live" : "default";

  return (
    <ScalePressable
      aria-selected={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...pressableProps}
    >
      {Icon && <Icon color={tones[tone].color} size={iconSizes.md} style={styles.icon} />}
      <AppText variant="label" tone={tone} centered style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control
  },
  selected: { borderColor: tones.live.border, backgroundColor: tones.live.fill },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 }
});
