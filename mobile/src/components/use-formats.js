import { useConfig } from "@/api/config";
import * as formats from "@/i18n/formats";

/** Returns the display formats, with `formatPrice` bound to the region's currency. */
export function useFormats() {
  const { data: config } = useConfig();
  return {
    ...formats,
    formatPrice: (amount, options) => formats.formatPrice(amount, config, options)
  };
}
