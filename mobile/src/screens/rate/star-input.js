import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FieldMessage } from "@/components/field-message";
import { Row } from "@/components/row";
import { ScalePressable } from "@/components/scale-pressable";
import { colors, spacing } from "@/design/tokens";

const STAR_COUNTS = [1, 2, 3, 4, 5];

/** Five stars. `value` is 0 until one is chosen. */
export function StarInput({ value, onChange, error }) {
  const { t } = useTranslation("rate");
  return (
    <>
      <Row accessibilityRole="radiogroup" gap={0}>
        {STAR_COUNTS.map((count) => (
          <ScalePressable
            key={count}
            accessibilityRole="radio"
            accessibilityLabel={t("stars", { count })}
            aria-checked={count === value}
            onPress={() => onChange(count)}
            style={styles.star}
          >
            <Star
              size={40}
              strokeWidth={1.5}
              color={count <= value ? colors.warning : colors.textMuted}
              fill={count <= value ? colors.warning : "none"}
            />
          </ScalePressable>
        ))}
      </Row>
      <FieldMessage centered error={error} hint={t(`descriptions.${value}`)} />
    </>
  );
}

const styles = StyleSheet.create({
  star: { padding: spacing.xs }
});
