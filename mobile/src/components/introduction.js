import { StyleSheet, View } from "react-native";

import { spacing } from "@/design/tokens";

import { AppText } from "./app-text";
import { IconCircle } from "./icon-circle";

/** The large title and explanation above a form that asks one question. */
export function Introduction({ icon, title, message }) {
  return (
    <View style={styles.introduction}>
      {icon && <IconCircle icon={icon} size={56} />}
      <AppText accessibilityRole="header" variant="title">
        {title}
      </AppText>
      {Boolean(message) && <AppText tone="muted">{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginVertical: spacing.xs }
});
