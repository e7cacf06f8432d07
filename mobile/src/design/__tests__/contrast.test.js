import { colors, gradients, tones } from "@/design/tokens";

const MIN_TEXT_CONTRAST = 4.5;

/** Returns the WCAG 2 relative luminance of a six-digit `hexColor`. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(lightColor, darkColor) {
  return (calculateLuminance(lightColor) + 0.05) / (calculateLuminance(darkColor) + 0.05);
}

it.each(Object.keys(tones))("keeps %s text readable on a card", (tone) => {
  expect(calculateContrast(tones[tone].color, colors.card)).toBeGreaterThan(MIN_TEXT_CONTRAST);
});

it.each([...gradients.primary, colors.emergency])("keeps a button label readable on %s", (fill) => {
  expect(calculateContrast(colors.textOnFill, fill)).toBeGreaterThan(MIN_TEXT_CONTRAST);
});
