import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Row } from "@/components/row";
import { spacing } from "@/design/tokens";

import { FieldMessage } from "./field-message";
import { getFieldStyle, INPUT_APPEARANCE } from "./field-style";

const SMS_AUTOFILL = { autoComplete: "sms-otp", textContentType: "oneTimeCode" };

/**
 * One box per digit of a code. A single transparent TextInput covers the boxes, so that paste,
 * SMS autofill and screen readers work as in any field. `onComplete` receives the full code.
 */
export function CodeInput({
  length,
  value,
  onChange,
  onComplete,
  label,
  error,
  hint,
  isSmsCode,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;

  // The input has no maxLength, because that would truncate a pasted "123 456" before this runs.
  function handleChangeText(text) {
    const digits = text.replace(/\D/g, "").slice(0, length);
    if (digits === value) return;
    onChange(digits);
    if (digits.length === length) onComplete?.(digits);
  }

  return (
    <View style={styles.field}>
      <View>
        <Row aria-hidden gap={spacing.xs}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                getFieldStyle({ isFocused: index === activeIndex, hasError: Boolean(error) })
              ]}
            >
              <AppText variant="price">{value[index]}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          accessibilityLabel={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardType="number-pad"
          autoComplete="off"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
          {...INPUT_APPEARANCE}
          {...(isSmsCode && SMS_AUTOFILL)}
          {...inputProps}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: { flex: 1, height: 60, alignItems: "center", justifyContent: "center" },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent" }
});
