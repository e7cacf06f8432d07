export const colors = {
  background: "#0A0F1C",
  card: "#151E33",
  cardTranslucent: "rgba(21, 30, 51, 0.78)",
  floating: "rgba(14, 21, 38, 0.94)",
  control: "rgba(255, 255, 255, 0.06)",
  border: "rgba(150, 175, 240, 0.16)",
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

export const gradients = {
  primary: ["#6D4AE8", "#3560E6", "#0877AC"]
};

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32 };

export const radii = { sm: 12, md: 16, lg: 24, full: 999 };

export const MIN_TOUCH_SIZE = 44;
