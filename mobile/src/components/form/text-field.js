import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { Row } from "@/components/row";
import { colors, CONTROL_HEIGHT, spacing, typography } from "@/design/tokens";

import { Field } from "./field";
import { FieldMessage } from "./field-message";
import { getFieldStyle, INPUT_APPEARANCE } from "./field-style";

/** A labelled TextInput. `prefix` and `suffix` are elements shown inside its box. */
export function TextField({ label, error, hint, prefix, suffix, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label}>
      <Row style={[styles.box, getFieldStyle({ isFocused, hasError: Boolean(error) })]}>
        {prefix}
        <TextInput
          accessibilityLabel={label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...INPUT_APPEARANCE}
          {...inputProps}
        />
        {suffix}
      </Row>
      <FieldMessage error={error} hint={hint} />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    outlineStyle: "solid",
    outlineWidth: 0,
    color: colors.text,
    fontSize: typography.strong.fontSize
  },
  multiline: { minHeight: 88, textAlignVertical: "top" }
});
