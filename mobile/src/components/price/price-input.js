import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";

import { useConfig } from "@/api/config";
import { Field } from "@/components/form/field";
import { FieldMessage } from "@/components/form/field-message";
import { getFieldStyle, INPUT_APPEARANCE } from "@/components/form/field-style";
import { IconButton } from "@/components/icon-button";
import { Row } from "@/components/row";
import { colors, LIMITED_FONT_SCALE, spacing, typography } from "@/design/tokens";
import { formatPrice } from "@/i18n/formats";
import { parsePriceInput } from "@/i18n/number-input";

import { stepPrice } from "./price-step";

/**
 * A typed amount between − and + buttons. `value`, `min` and `max` are in minor units. The buttons
 * stay within the bounds; typing does not, and gives `onChange` null for text that is no amount.
 */
export function PriceInput({ label, value, onChange, min, max, error, hint }) {
  const { t } = useTranslation();
  const { data: config } = useConfig();
  const [isFocused, setIsFocused] = useState(false);
  const [typed, setTyped] = useState(null);

  // The typed text shows only while it stands for `value`, so that the parent can replace it.
  const formattedValue = value === null ? "" : formatPrice(value, config);
  const text = typed?.amount === value ? typed.text : formattedValue;

  function handleChangeText(newText) {
    const amount = parsePriceInput(newText, config);
    setTyped({ text: newText, amount });
    onChange(amount);
  }

  function handleBlur() {
    setIsFocused(false);
    if (value !== null) setTyped(null);
  }

  function handleStep(direction) {
    setTyped(null);
    onChange(
      stepPrice(value ?? min, direction, { min, max, minorDigits: config.currencyMinorDigits })
    );
  }

  return (
    <Field label={label}>
      <Row
        gap={spacing.xs}
        style={[styles.box, getFieldStyle({ isFocused, hasError: Boolean(error) })]}
      >
        <IconButton
          icon={Minus}
          label={t("decreasePrice")}
          disabled={value !== null && value <= min}
          onPress={() => handleStep(-1)}
        />
        <TextInput
          accessibilityLabel={label}
          value={text}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholder={config.currencySymbol}
          keyboardType="decimal-pad"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.input}
          {...INPUT_APPEARANCE}
        />
        <IconButton
          icon={Plus}
          label={t("increasePrice")}
          disabled={value !== null && value >= max}
          onPress={() => handleStep(1)}
        />
      </Row>
      <FieldMessage error={error} hint={hint} centered />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    color: colors.text,
    fontSize: 32,
    fontWeight: typography.price.fontWeight,
    fontVariant: typography.price.fontVariant,
    textAlign: "center"
  }
});
