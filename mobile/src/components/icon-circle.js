import { StyleSheet, View } from "react-native";

import { radii, tones } from "@/design/tokens";

/** A decorative icon in a tinted circle. */
export function IconCircle({ icon: Icon, tone = "accent", size = 40 }) {
  const { color, fill } = tones[tone];

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Icon color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.full }
});
