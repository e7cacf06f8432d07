import { StyleSheet, View } from "react-native";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { Card } from "@/components/card";
import { colors, spacing, tones } from "@/design/tokens";

const { color, fill, border } = tones.accent;

const DRAWINGS = {
  card: (
    <>
      <Rect x={32} y={24} width={176} height={112} rx={12} fill={fill} />
      <Circle cx={76} cy={68} r={14} />
      <Path d="M52 112c0-14 11-22 24-22s24 8 24 22" />
      <Path d="M120 60h66M120 80h46M120 100h58" stroke={border} strokeWidth={6} />
    </>
  ),
  page: (
    <>
      <Rect x={72} y={16} width={96} height={128} rx={8} fill={fill} />
      <Path d="M88 38h40" strokeWidth={6} />
      <Path d="M88 58h64M88 74h64M88 90h34" stroke={border} strokeWidth={5} />
      <Circle cx={142} cy={118} r={13} />
      <Path d="M136 118l4 5 8-9" />
    </>
  ),
  face: (
    <>
      <Ellipse cx={120} cy={64} rx={34} ry={42} fill={fill} />
      <Path d="M107 56v5M133 56v5M108 80q12 10 24 0" />
      <Path d="M62 146c4-22 28-30 58-30s54 8 58 30" fill={fill} />
    </>
  )
};

/** Draws `shape` between the corners of a viewfinder. */
export function DocumentIllustration({ shape }) {
  return (
    <Card aria-hidden style={styles.card}>
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="0 0 240 160">
          <G
            fill="none"
            stroke={color}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path
              d="M12 32V16q0-12 12-12h16M200 4h16q12 0 12 12v16M228 128v16q0 12-12 12h-16M40 156H24q-12 0-12-12v-16"
              stroke={colors.live}
            />
            {DRAWINGS[shape]}
          </G>
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // It takes the height that the instructions leave, so that they fit a small screen.
  card: { flexGrow: 1, flexBasis: 88, maxHeight: 240 },
  drawing: { position: "absolute", inset: spacing.sm }
});
