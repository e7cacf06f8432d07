import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet } from "react-native";

import {
  colors,
  CONTROL_HEIGHT,
  gradients,
  iconSizes,
  MIN_TOUCH_SIZE,
  radii,
  shadows,
  spacing,
  tones
} from "@/design/tokens";

import { AppText } from "./app-text";
import { ScalePressable } from "./scale-pressable";
import { useAsyncAction } from "./use-async-action";

const LABEL_COLORS = {
  primary: colors.textOnFill,
  secondary: colors.text,
  danger: colors.textOnFill,
  text: colors.accent
};

/**
 * A labelled button. While a promise returned by `onPress` is pending, it shows progress and
 * ignores taps. A rejection shows as a toast.
 *
 * @param {object} props
 * @param {"primary" | "secondary" | "danger" | "text"} [props.variant] One "primary" per screen.
 * @param {keyof typeof tones} [props.tone] Colours the label of a "secondary" or "text" button.
 */
export function Button({
  label,
  onPress,
  variant = "primary",
  tone,
  icon: Icon,
  compact,
  loading,
  style,
  ...pressableProps
}) {
  const { runAction, isPending } = useAsyncAction(onPress);
  const isBusy = Boolean(loading) || isPending;
  const color = tone ? tones[tone].color : LABEL_COLORS[variant];

  return (
    <ScalePressable
      accessibilityLabel={label}
      busy={isBusy}
      onPress={runAction}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...pressableProps}
    >
      {variant === "primary" && (
        <LinearGradient
          colors={gradients.primary}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && Icon && <Icon color={color} size={iconSizes.md} style={styles.icon} />}
      <AppText variant="strong" centered style={[styles.label, { color }]}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm
  },
  primary: { boxShadow: shadows.primaryButton },
  secondary: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.emergency },
  text: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  gradient: { borderRadius: radii.sm },
  icon: { flexShrink: 0, zIndex: 1 },
  label: { flexShrink: 1 }
});
