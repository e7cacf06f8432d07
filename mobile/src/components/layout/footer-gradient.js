import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

/** Fades the content that scrolls under the parent footer, whose six-digit hex fill is `color`. */
export function FooterGradient({ color, height }) {
  return (
    <LinearGradient
      colors={[`${color}00`, color]}
      style={[styles.gradient, { top: -height, height }]}
    />
  );
}

const styles = StyleSheet.create({
  gradient: { position: "absolute", left: 0, right: 0, pointerEvents: "none" }
});
