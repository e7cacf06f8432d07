import { LinearGradient } from "expo-linear-gradient";
import Svg, { Circle, Path } from "react-native-svg";

import { colors, gradients } from "@/design/tokens";

/** Trato's mark: a "t" drawn as a route that ends at its destination. */
export function Logo({ size }) {
  return (
    <LinearGradient
      aria-hidden
      colors={gradients.primary}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d="M40 24v35a15 15 0 0 0 15 15M27 41h32"
          fill="none"
          stroke={colors.textOnFill}
          strokeWidth={11}
          strokeLinecap="round"
        />
        <Circle cx={72} cy={72.5} r={7} fill={colors.live} />
      </Svg>
    </LinearGradient>
  );
}
