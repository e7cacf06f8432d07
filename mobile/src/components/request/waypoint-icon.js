import { StyleSheet, View } from "react-native";

import { colors, radii } from "@/design/tokens";

/**
 * The symbol of a point on a route, the same in lists and on the map.
 *
 * @param {{kind: "pickup" | "stop" | "dropoff", size?: number}} props
 */
export function WaypointIcon({ kind, size = 14 }) {
  return (
    <View
      style={[styles.icon, styles[kind], { width: size, height: size, borderWidth: size * 0.3 }]}
    />
  );
}

const styles = StyleSheet.create({
  icon: { borderRadius: radii.full, backgroundColor: colors.background },
  pickup: { borderColor: colors.live },
  stop: { borderColor: colors.textMuted },
  dropoff: { borderColor: colors.accent, borderRadius: 4 }
});
