import { stepPrice } from "@/components/price/price-step";

it.each([
  { amount: 6700, minorDigits: 2, expectedAmount: 7000 },
  { amount: 111300, minorDigits: 2, expectedAmount: 115000 },
  { amount: 800, minorDigits: 2, expectedAmount: 900 },
  { amount: 25000, minorDigits: 0, expectedAmount: 26000 }
])("steps up from $amount to $expectedAmount", ({ amount, minorDigits, expectedAmount }) => {
  expect(stepPrice(amount, 1, { min: 0, max: amount * 2, minorDigits })).toBe(expectedAmount);
});
