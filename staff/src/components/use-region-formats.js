import { formatPhone } from "@trato/mobile/src/i18n/phone";

import { useConfig } from "@/api/config";
import { locale } from "@/i18n";

/** Formats that depend on the region's settings. Times are in the region's time zone. */
export function useRegionFormats() {
  const { country, currencySymbol, currencyMinorDigits, timeZone } = useConfig().data;
  return {
    formatPhone: (phone) => formatPhone(phone, country),
    formatDateTime: (timestamp) =>
      new Date(timestamp).toLocaleString(locale, {
        dateStyle: "medium",
        timeStyle: "short",
        timeZone
      }),
    formatPrice: (minorUnits) =>
      currencySymbol +
      (minorUnits / 10 ** currencyMinorDigits).toLocaleString(locale, {
        minimumFractionDigits: currencyMinorDigits,
        trailingZeroDisplay: "stripIfInteger"
      })
  };
}
