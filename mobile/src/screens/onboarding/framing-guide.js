import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "@/design/tokens";

const OUTLINES = {
  // The proportions of an ID-1 card, 85.6 × 54 mm.
  card: "M24 113h252q12 0 12 12v150q0 12-12 12H24q-12 0-12-12V125q0-12 12-12z",
  // The proportions of an A4 page.
  page: "M30 16h240q10 0 10 10v348q0 10-10 10H30q-10 0-10-10V26q0-10 10-10z",
  face: "M150 52a112 148 0 1 0 0 296a112 148 0 1 0 0-296z"
};

// Far larger than the viewBox, so that it covers a viewfinder of any aspect ratio.
const SURROUNDINGS = "M-2000-2000h4300v4400h-4300z";

/** Dims the viewfinder outside the outline of `shape`. */
export function FramingGuide({ shape }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 300 400" style={StyleSheet.absoluteFill}>
      <Path d={SURROUNDINGS + OUTLINES[shape]} fill={colors.backdrop} fillRule="evenodd" />
      <Path d={OUTLINES[shape]} fill="none" stroke={colors.live} strokeWidth={2.5} />
    </Svg>
  );
}
