import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { IconCircle } from "@/components/icon-circle";
import { ScalePressable } from "@/components/scale-pressable";
import { colors, CONTROL_HEIGHT, iconSizes, spacing } from "@/design/tokens";

/** One row of a list. With `onPress` it ends in a chevron, unless `trailing` is given or null. */
export function ListRow({ icon, tone, title, subtitle, subtitleLineCount, trailing, ...props }) {
  const Container = props.onPress ? ScalePressable : View;
  const hasChevron = Boolean(props.onPress) && trailing === undefined;

  return (
    <Container style={styles.row} {...props}>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="muted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {hasChevron ? <ChevronRight color={colors.textMuted} size={iconSizes.md} /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xxs
  },
  text: { flex: 1 }
});
