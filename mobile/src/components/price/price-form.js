import { Button } from "@/components/button";
import { getErrorMessage } from "@/i18n/error-messages";

import { PriceInput } from "./price-input";
import { usePriceForm } from "./use-price-form";

/** An amount and its submit button. `onSubmit` receives only a price within [`min`, `max`]. */
export function PriceForm({ label, submitLabel, initialPrice, min, max, onSubmit }) {
  const { handleSubmit, setError, inputProps } = usePriceForm({ initialPrice, min, max });

  async function submitPrice({ price }) {
    try {
      await onSubmit(price);
    } catch (error) {
      setError("price", { message: getErrorMessage(error) });
    }
  }

  return (
    <>
      <PriceInput label={label} {...inputProps} />
      <Button label={submitLabel} onPress={handleSubmit(submitPrice)} />
    </>
  );
}
