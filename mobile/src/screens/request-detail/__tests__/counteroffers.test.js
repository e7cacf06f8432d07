import { listCounteroffers } from "@/screens/request-detail/counteroffers";

it.each([
  { offeredPrice: 26500, maxPrice: 53000, minorDigits: 2, expected: [29200, 31800, 34500] },
  { offeredPrice: 45000, maxPrice: 53000, minorDigits: 2, expected: [49500] },
  { offeredPrice: 53000, maxPrice: 53000, minorDigits: 2, expected: [] },
  { offeredPrice: 400, maxPrice: 800, minorDigits: 2, expected: [500] },
  { offeredPrice: 3505, maxPrice: 7000, minorDigits: 0, expected: [3856, 4206, 4557] }
])("lists $expected for offeredPrice=$offeredPrice", ({ minorDigits, expected, ...request }) => {
  const prices = listCounteroffers(request, minorDigits).map(({ price }) => price);

  expect(prices).toEqual(expected);
});
