import { StyleSheet, View } from "react-native";

import { spacing } from "@/design/tokens";

import { AppText } from "./app-text";
import { IconCircle } from "./icon-circle";

/** Fills an area that has no content. `message` says what to do next; `children` are actions. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <AppText accessibilityRole="header" variant="heading" centered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText tone="muted" centered>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.lg
  },
  text: { maxWidth: 300, gap: spacing.xxs }
});
