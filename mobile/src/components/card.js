import { StyleSheet, View } from "react-native";

import { colors, radii, spacing, tones } from "@/design/tokens";

import { ScalePressable } from "./scale-pressable";

/** A translucent surface. `tone` colours its border, and `onPress` makes all of it a button. */
export function Card({ tone, style, ...props }) {
  const Container = props.onPress ? ScalePressable : View;

  return (
    <Container
      style={[styles.card, tone && { borderColor: tones[tone].border }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardTranslucent
  }
});
