import { StyleSheet, View } from "react-native";

import { spacing } from "@/design/tokens";

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = spacing.sm, wrap, style, ...viewProps }) {
  return <View style={[styles.row, { gap }, wrap && styles.wrap, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" }
});
