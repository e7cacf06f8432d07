import { StyleSheet, View } from "react-native";

import { spacing } from "@/design/tokens";

/** The space between the cards of a FlashList, which has no `gap`. */
export function ListSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: spacing.sm }
});
