import dayjs from "dayjs";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Sheet } from "@/components/sheet";
import { colors, radii, spacing } from "@/design/tokens";

const INPUTS = {
  date: { type: "date", pattern: "YYYY-MM-DD" },
  datetime: { type: "datetime-local", pattern: "YYYY-MM-DDTHH:mm" }
};

const INPUT_STYLE = {
  padding: spacing.md,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.sm,
  background: colors.control,
  colorScheme: "dark",
  font: "16px system-ui"
};

/**
 * The browser's date input in a sheet.
 *
 * @param {import("@/adapters").DatePickerProps} props
 */
export function DatePicker({ mode, title, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { type, pattern } = INPUTS[mode];
  const formatInput = (date) => date && dayjs(date).format(pattern);
  const [text, setText] = useState(formatInput(value));

  return (
    <Sheet visible title={title} onClose={onCancel}>
      <input
        type={type}
        aria-label={title}
        value={text}
        min={formatInput(minimumDate)}
        max={formatInput(maximumDate)}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button
        label={t("job:done")}
        disabled={!text}
        onPress={() => onConfirm(dayjs(text).toDate())}
      />
    </Sheet>
  );
}
