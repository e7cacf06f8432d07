import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { getErrorMessage } from "@/i18n/error-messages";

import { Button } from "./button";
import { PriceInput } from "./price-input";
import { useFormats } from "./use-formats";

/** An amount and its submit button. `onSubmit` receives only a price within [`min`, `max`]. */
export function PriceForm({ label, submitLabel, initialPrice, min, max, onSubmit }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormats();
  const rangeMessage = t("priceRange", { min: formatPrice(min), max: formatPrice(max) });
  const priceSchema = z
    .number({ message: rangeMessage })
    .min(min, rangeMessage)
    .max(max, rangeMessage);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { price: initialPrice },
    resolver: zodResolver(z.object({ price: priceSchema }))
  });
  const { field, fieldState } = useController({ control, name: "price" });

  async function submitPrice({ price }) {
    try {
      await onSubmit(price);
    } catch (error) {
      setError("price", { message: getErrorMessage(error) });
    }
  }

  return (
    <>
      <PriceInput
        label={label}
        value={field.value}
        onChange={field.onChange}
        min={min}
        max={max}
        hint={rangeMessage}
        error={fieldState.error?.message}
      />
      <Button label={submitLabel} onPress={handleSubmit(submitPrice)} />
    </>
  );
}
