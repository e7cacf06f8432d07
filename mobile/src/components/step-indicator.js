import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, LIMITED_FONT_SCALE, radii, spacing } from "@/design/tokens";

import { AppText } from "./app-text";

/** One labelled bar per entry of `steps`, filled up to `currentIndex`. */
export function StepIndicator({ steps, currentIndex }) {
  const { t } = useTranslation();
  const label = t("step", {
    number: currentIndex + 1,
    total: steps.length,
    name: steps[currentIndex]
  });

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      style={styles.steps}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.filledBar]} />
          <AppText
            variant="label"
            tone={index === currentIndex ? "live" : "muted"}
            numberOfLines={1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", gap: spacing.xs },
  step: { flex: 1, gap: spacing.xxs },
  bar: { height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.live }
});
