import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/form/text-field";
import { formatWeight } from "@/i18n/formats";
import { parseWeightInput } from "@/i18n/number-input";

/** The `weightKg` field. Its value is a number, or null while the text is no weight. */
export function WeightField({ control }) {
  const { t } = useTranslation("shipment");
  const {
    field: { ref, value, onChange },
    fieldState: { error }
  } = useController({ control, name: "weightKg" });
  const [text, setText] = useState(value === null ? "" : formatWeight(value));

  function handleChangeText(newText) {
    setText(newText);
    onChange(parseWeightInput(newText));
  }

  return (
    <TextField
      ref={ref}
      label={t("weight.label")}
      placeholder={t("weight.placeholder")}
      value={text}
      onChangeText={handleChangeText}
      // The hint repeats the parsed value, because "1,250" can be meant in two ways.
      hint={value ? t("weight.hint", { weight: formatWeight(value) }) : null}
      error={error && t(error.message)}
      keyboardType="decimal-pad"
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}
