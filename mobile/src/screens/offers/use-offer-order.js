import { useState } from "react";

const COMPARATORS = {
  price: (first, second) => first.price - second.price,
  eta: (first, second) => first.etaMin - second.etaMin,
  rating: (first, second) => (second.provider.ratingAvg ?? 0) - (first.provider.ratingAvg ?? 0)
};

export const SORT_KEYS = Object.keys(COMPARATORS);

/**
 * Orders offers so that only the customer's own action moves a card. A new offer is appended, and
 * a withdrawn or lapsed one keeps its index, until `sortOffers` is called. `sortKey` is null while
 * an appended offer is out of order.
 *
 * @param {import("@/api/schema").OfferDetail[]} [allOffers]
 */
export function useOfferOrder(allOffers = []) {
  const [order, setOrder] = useState({ sortKey: "price", ids: [] });
  const compareOffers = COMPARATORS[order.sortKey];

  const newOffers = allOffers.filter((offer) => isPending(offer) && !order.ids.includes(offer.id));
  const ids = [...order.ids, ...newOffers.sort(compareOffers).map((offer) => offer.id)];
  if (newOffers.length > 0) setOrder({ ...order, ids });

  const offers = ids
    .map((id) => allOffers.find((offer) => offer.id === id))
    .filter((offer) => offer && offer.status !== "rejected");

  return {
    offers,
    sortKey: isSorted(offers.filter(isPending), compareOffers) ? order.sortKey : null,
    sortOffers: (sortKey) => setOrder({ sortKey, ids: [] })
  };
}

function isPending(offer) {
  return offer.status === "pending";
}

function isSorted(offers, compareOffers) {
  return offers.slice(1).every((offer, index) => compareOffers(offers[index], offer) <= 0);
}
