export const colors = {
  background: "#0A0F1C",
  panel: "#0E1526",
  card: "#151E33",
  cardTranslucent: "rgba(21, 30, 51, 0.78)",
  floating: "rgba(14, 21, 38, 0.94)",
  control: "rgba(150, 175, 240, 0.09)",
  border: "rgba(150, 175, 240, 0.16)",
  borderStrong: "rgba(150, 175, 240, 0.36)",
  backdrop: "rgba(4, 7, 14, 0.7)",
  text: "#F3F6FD",
  textMuted: "#9BA8C5",
  textOnFill: "#FFFFFF",
  accent: "#B3A1FF",
  live: "#35D6EE",
  success: "#45DFA2",
  warning: "#F6C560",
  error: "#FF7488",
  emergency: "#D92D4B"
};

/** Derives the 12 % fill and the 35 % border of a tone from its six-digit hex `color`. */
function createTone(color) {
  return { color, fill: `${color}1F`, border: `${color}59` };
}

/** The values of the `tone` prop that components share. */
export const tones = {
  default: createTone(colors.text),
  muted: createTone(colors.textMuted),
  accent: createTone(colors.accent),
  live: createTone(colors.live),
  success: createTone(colors.success),
  warning: createTone(colors.warning),
  error: createTone(colors.error)
};

export const gradients = {
  primary: ["#6D4AE8", "#3560E6", "#0877AC"],
  screen: ["#131A38", colors.background],
  scrim: [`${colors.background}00`, colors.background, colors.background]
};

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32 };

export const radii = { sm: 12, md: 16, lg: 24, full: 999 };

export const iconSizes = { sm: 14, md: 20, lg: 24 };

const tabularFigures = { fontVariant: ["tabular-nums"] };

export const typography = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: "800", ...tabularFigures },
  title: { fontSize: 28, lineHeight: 34, fontWeight: "800", letterSpacing: -0.4 },
  price: { fontSize: 24, lineHeight: 30, fontWeight: "800", ...tabularFigures },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 22, fontWeight: "400", ...tabularFigures },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600", ...tabularFigures },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400", ...tabularFigures }
};

export const shadows = {
  floating: "0 8px 28px rgba(0, 0, 0, 0.45)",
  panel: "0 -10px 32px rgba(0, 0, 0, 0.4)",
  primaryButton: "0 8px 22px rgba(53, 96, 230, 0.32)"
};

export const motion = {
  pressDurationMs: 90,
  transitionDurationMs: 220,
  pressedScale: 0.97,
  pressedOpacity: 0.8
};

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 54;
export const DISABLED_OPACITY = 0.45;

/** Caps the system text scale for text that is already large or that has a fixed-size box. */
export const LIMITED_FONT_SCALE = 1.3;
