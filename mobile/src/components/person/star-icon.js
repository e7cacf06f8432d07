import Star from "lucide-react-native/icons/star";

import { colors, iconSizes } from "@/design/tokens";

export const STAR_COUNTS = [1, 2, 3, 4, 5];

export function StarIcon({ isFilled, size = iconSizes.sm }) {
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={isFilled ? colors.warning : colors.textMuted}
      fill={isFilled ? colors.warning : "none"}
    />
  );
}
