import { StyleSheet } from "react-native";

import { Card } from "@/components/card";
import { spacing } from "@/design/tokens";

/** A card whose children are ListRows. */
export function MenuCard({ children }) {
  return <Card style={styles.menu}>{children}</Card>;
}

const styles = StyleSheet.create({
  menu: { gap: spacing.xxs, paddingVertical: spacing.xs }
});
