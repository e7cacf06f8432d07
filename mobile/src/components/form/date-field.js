import dayjs from "dayjs";
import Calendar from "lucide-react-native/icons/calendar";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { useAdapters } from "@/adapters";
import { AppText } from "@/components/app-text";
import { ScalePressable } from "@/components/scale-pressable";
import { colors, CONTROL_HEIGHT, iconSizes, spacing } from "@/design/tokens";
import { formatDate, formatDateTime } from "@/i18n/formats";

import { Field } from "./field";
import { FieldMessage } from "./field-message";
import { getFieldStyle } from "./field-style";

const MODES = {
  date: { formatValue: formatDate, serializeDate: (date) => dayjs(date).format("YYYY-MM-DD") },
  datetime: { formatValue: formatDateTime, serializeDate: (date) => date.toISOString() }
};

/**
 * A react-hook-form field that opens the system's date picker. Its value is null, a calendar date
 * (YYYY-MM-DD) for mode="date", or a UTC timestamp for mode="datetime". Without a value, the picker
 * starts at `initialDate`.
 */
export function DateField({
  control,
  name,
  mode = "date",
  label,
  placeholder,
  hint,
  minimumDate,
  maximumDate,
  initialDate = minimumDate
}) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { formatValue, serializeDate } = MODES[mode];
  const text = field.value ? formatValue(field.value) : placeholder;

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(date) {
    setIsOpen(false);
    field.onChange(serializeDate(date));
  }

  return (
    <Field label={label}>
      <ScalePressable
        accessibilityLabel={label}
        aria-valuetext={text}
        onPress={openPicker}
        style={[styles.box, getFieldStyle({ isFocused: isOpen, hasError: fieldState.invalid })]}
      >
        <AppText tone={field.value ? "default" : "muted"} style={styles.value}>
          {text}
        </AppText>
        <Calendar color={colors.textMuted} size={iconSizes.md} />
      </ScalePressable>
      <FieldMessage error={fieldState.error && t(fieldState.error.message)} hint={hint} />
      {isOpen && (
        <DatePicker
          mode={mode}
          title={label}
          value={dayjs(field.value ?? initialDate).toDate()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md
  },
  value: { flex: 1 }
});
