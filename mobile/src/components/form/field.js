import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { spacing } from "@/design/tokens";

/** A `label` above a control and its messages, which are the `children`. */
export function Field({ label, children, ...viewProps }) {
  return (
    <View style={styles.field} {...viewProps}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs }
});
