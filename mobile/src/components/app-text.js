import { StyleSheet, Text } from "react-native";

import { LIMITED_FONT_SCALE, tones, typography } from "@/design/tokens";

const LARGE_VARIANTS = ["display", "title", "price"];

/** Text in one `variant` of the type scale and one `tone`. */
export function AppText({ variant = "body", tone = "default", centered, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? LIMITED_FONT_SCALE : undefined}
      style={[
        typography[variant],
        { color: tones[tone].color },
        centered && styles.centered,
        style
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" }
});
