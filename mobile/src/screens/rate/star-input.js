import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FieldMessage } from "@/components/form/field-message";
import { STAR_COUNTS, StarIcon } from "@/components/person/star-icon";
import { Row } from "@/components/row";
import { ScalePressable } from "@/components/scale-pressable";
import { spacing } from "@/design/tokens";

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
            <StarIcon size={40} isFilled={count <= value} />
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
