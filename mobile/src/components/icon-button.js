import { StyleSheet } from "react-native";

import { colors, iconSizes, MIN_TOUCH_SIZE, radii, shadows, tones } from "@/design/tokens";

import { ScalePressable } from "./scale-pressable";

/** A round button that screen readers announce as `label`. `floating` is for use over the map. */
export function IconButton({
  icon: Icon,
  label,
  tone = "default",
  floating,
  style,
  ...pressableProps
}) {
  return (
    <ScalePressable
      accessibilityLabel={label}
      style={[styles.button, floating && styles.floating, style]}
      {...pressableProps}
    >
      <Icon color={tones[tone].color} size={iconSizes.md} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control
  },
  floating: { backgroundColor: colors.floating, boxShadow: shadows.floating }
});
