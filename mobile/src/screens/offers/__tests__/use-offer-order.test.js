import { act, renderHook } from "@testing-library/react-native";

import { useOfferOrder } from "@/screens/offers/use-offer-order";
import { buildOffer } from "@test/factories";

const CHEAPEST = buildOffer({ price: 28000, etaMin: 9, provider: { ratingAvg: 4.5 } });
const NEAREST = buildOffer({ price: 30000, etaMin: 2, provider: { ratingAvg: null } });
const TOP_RATED = buildOffer({ price: 32000, etaMin: 5, provider: { ratingAvg: 5 } });

it.each([
  ["price", [CHEAPEST, NEAREST, TOP_RATED]],
  ["eta", [NEAREST, TOP_RATED, CHEAPEST]],
  ["rating", [TOP_RATED, CHEAPEST, NEAREST]]
])("sorts by %s", (sortKey, expectedOffers) => {
  const { result } = renderHook(useOfferOrder, { initialProps: [NEAREST, CHEAPEST, TOP_RATED] });

  act(() => result.current.sortOffers(sortKey));

  expect(result.current.offers).toEqual(expectedOffers);
});

it("has no sort key while an appended offer is out of order", () => {
  const { result, rerender } = renderHook(useOfferOrder, { initialProps: [NEAREST] });

  rerender([NEAREST, CHEAPEST]);

  expect(result.current.sortKey).toBeNull();
});

it("drops a withdrawn offer on the next sort", () => {
  const { result, rerender } = renderHook(useOfferOrder, { initialProps: [CHEAPEST, NEAREST] });
  rerender([{ ...CHEAPEST, status: "withdrawn" }, NEAREST]);

  act(() => result.current.sortOffers("price"));

  expect(result.current.offers).toEqual([NEAREST]);
});
