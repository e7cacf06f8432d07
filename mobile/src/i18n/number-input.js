const WEIGHT_FRACTION_DIGITS = 3;

// Either "." or "," may group thousands or start the fraction, whatever the phone's language. A
// separator before exactly three digits groups thousands, so "1.200" and "1,200" are both 1200.
const NUMBER_PATTERN = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*|\d*)(?:([.,])(\d*))?$/;

/** Returns the number in `text` times 10 ** `fractionDigits`, or null if that is no integer. */
function parseScaledInteger(text, fractionDigits) {
  const match = NUMBER_PATTERN.exec(text.replace(/\s/g, ""));
  if (!match || !/\d/.test(text)) return null;

  const [, integerPart, groupSeparator, decimalSeparator, fractionPart = ""] = match;
  const significantFraction = fractionPart.replace(/0+$/, "");
  if (groupSeparator && groupSeparator === decimalSeparator) return null;
  if (significantFraction.length > fractionDigits) return null;

  const value = Number(
    integerPart.replace(/\D/g, "") + significantFraction.padEnd(fractionDigits, "0")
  );
  return Number.isSafeInteger(value) ? value : null;
}

/**
 * Returns the typed price in minor units, or null if `text` is not an amount in this currency.
 *
 * @param {string} text
 * @param {{currencySymbol: string, currencyMinorDigits: number}} currency
 */
export function parsePriceInput(text, { currencySymbol, currencyMinorDigits }) {
  return parseScaledInteger(text.replace(currencySymbol, ""), currencyMinorDigits);
}

/** Returns the typed weight in kilograms, or null if `text` is not a weight. */
export function parseWeightInput(text) {
  const scaledWeight = parseScaledInteger(text.replace(/kg\s*$/i, ""), WEIGHT_FRACTION_DIGITS);
  return scaledWeight === null ? null : scaledWeight / 10 ** WEIGHT_FRACTION_DIGITS;
}
