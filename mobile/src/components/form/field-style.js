import { colors, radii } from "@/design/tokens";

/** The props that give a TextInput the app's keyboard, caret and placeholder colours. */
export const INPUT_APPEARANCE = {
  keyboardAppearance: "dark",
  placeholderTextColor: colors.textMuted,
  selectionColor: colors.live
};

/** Returns the fill and border of an input's box. The border is its focus and error indicator. */
export function getFieldStyle({ isFocused, hasError }) {
  const validBorderColor = isFocused ? colors.live : colors.border;

  return {
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: hasError ? colors.error : validBorderColor,
    backgroundColor: colors.control
  };
}
