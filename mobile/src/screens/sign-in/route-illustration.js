import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop, Text } from "react-native-svg";

import { useConfig } from "@/api/config";
import { mapColors } from "@/design/map-style";
import { colors, gradients } from "@/design/tokens";

const STREET_OFFSETS = [-150, -100, -50, 0, 50, 100, 150];
const STREETS = STREET_OFFSETS.map((offset) => `M${offset} -190v380M-190 ${offset}h380`).join("");
const ROUTE = "M-50 100H-12q12 0 12-12V12q0-12 12-12H38q12 0 12-12V-100";
const ISOMETRIC_PROJECTION = "translate(180 170) scale(1 0.62) rotate(32)";
const BUBBLE =
  "M-14-74h28a14 14 0 0 1 14 14v20a14 14 0 0 1-14 14H8l-8 9-8-9h-6a14 14 0 0 1-14-14v-20a14 14 0 0 1 14-14z";

/** A price named at the start of a route and agreed at its end. It fills the free height. */
export function RouteIllustration() {
  const { currencySymbol } = useConfig().data;

  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 30 360 250" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="streetFade" cx={0} cy={0} r={190} gradientUnits="userSpaceOnUse">
            <Stop offset={0.35} stopColor={mapColors.avenue} />
            <Stop offset={1} stopColor={mapColors.avenue} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <G transform={ISOMETRIC_PROJECTION} fill="none" strokeLinecap="round">
          <Path d={STREETS} stroke="url(#streetFade)" strokeWidth={6} />
          <Path d={ROUTE} stroke={colors.live} strokeWidth={22} strokeOpacity={0.14} />
          <Path d={ROUTE} stroke={colors.live} strokeWidth={7} />
          <G fill={colors.background} strokeWidth={7}>
            <Circle cx={-50} cy={100} r={11} stroke={colors.live} />
            <Rect x={40} y={-110} width={20} height={20} rx={3} stroke={colors.accent} />
          </G>
        </G>
        <G transform="translate(85 206)">
          <Path d={BUBBLE} fill={gradients.primary[0]} />
          <Text
            y={-41}
            fill={colors.textOnFill}
            fontFamily="sans-serif"
            fontSize={26}
            fontWeight="bold"
            textAnchor="middle"
          >
            {currencySymbol}
          </Text>
        </G>
        <G transform="translate(275 134)" strokeLinecap="round" strokeLinejoin="round">
          <Path d={BUBBLE} fill={colors.success} />
          <Path d="M-10-50l7 7 13-14" fill="none" stroke={colors.background} strokeWidth={4.5} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 96 }
});
