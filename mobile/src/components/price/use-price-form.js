import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { useConfig } from "@/api/config";
import { useFormats } from "@/components/use-formats";

/** A form whose only field is a `price` within [`min`, `max`]. `inputProps` go to a PriceInput. */
export function usePriceForm({ initialPrice, min, max }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormats();
  const minorUnitsPerUnit = 10 ** useConfig().data.currencyMinorDigits;
  // Prices are often paid in cash, so the hint and the − button stop at a whole currency unit.
  const roundedMin = Math.ceil(min / minorUnitsPerUnit) * minorUnitsPerUnit;
  const hint = t("priceRange", { min: formatPrice(roundedMin), max: formatPrice(max) });
  const priceSchema = z.number({ message: hint }).min(min, hint).max(max, hint);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { price: initialPrice },
    resolver: zodResolver(z.object({ price: priceSchema }))
  });
  const {
    field: { value, onChange },
    fieldState: { error }
  } = useController({ control, name: "price" });

  return {
    handleSubmit,
    setError,
    inputProps: { value, onChange, min: roundedMin, max, hint, error: error?.message }
  };
}
