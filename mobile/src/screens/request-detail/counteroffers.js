const INCREASE_PERCENTAGES = [10, 20, 30];

/**
 * Returns the one-tap counteroffers: distinct whole amounts above `offeredPrice`, up to `maxPrice`.
 *
 * @returns {{ percentage: number, price: number }[]}
 */
export function listCounteroffers({ offeredPrice, maxPrice }, currencyMinorDigits) {
  const unit = 10 ** currencyMinorDigits;
  const candidates = INCREASE_PERCENTAGES.map((percentage) => ({
    percentage,
    price: Math.round((offeredPrice * (100 + percentage)) / (100 * unit)) * unit
  }));
  return candidates.filter(
    ({ price }, index) =>
      price > offeredPrice && price <= maxPrice && price !== candidates[index - 1]?.price
  );
}
