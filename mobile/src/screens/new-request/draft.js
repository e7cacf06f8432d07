import { useLocalSearchParams } from "expo-router";

import { useQuote } from "@/api/quotes";
import { updateRequestDraft, useRequestDraftStore } from "@/state/request-draft-store";

const SHIPMENT_FORM = { steps: ["route", "shipment", "price"], maxStopCount: 0 };
const NOMINAL_WEIGHT_KG = 1;

/** What the form asks for, by service. Each step after "route" is a route of the same name. */
const SERVICE_FORMS = {
  ride: { steps: ["route", "price"], maxStopCount: 2 },
  delivery: SHIPMENT_FORM,
  parcel: { ...SHIPMENT_FORM, hasLoad: true },
  freight: { ...SHIPMENT_FORM, hasLoad: true, isSchedulable: true }
};

export function useServiceForm() {
  return useRequestDraftStore(({ service }) => SERVICE_FORMS[service]);
}

export function useDraftQuote() {
  const { service, pickup, stops, dropoff, weightKg } = useRequestDraftStore();
  return useQuote({ service, pickup, stops, dropoff, weightKg });
}

/** Measures and validates the route before the weight, which a load's quote requires, is known. */
export function useRouteQuote() {
  const { service, pickup, stops, dropoff } = useRequestDraftStore();
  const weightKg = useServiceForm().hasLoad ? NOMINAL_WEIGHT_KG : null;
  return useQuote({ service, pickup, stops, dropoff, weightKg });
}

export function getShipmentValues() {
  const { sizeClass, weightKg, photoUrl, recipientName, scheduledAt } =
    useRequestDraftStore.getState();
  return { sizeClass, weightKg, photoUrl, recipientName, scheduledAt };
}

/** A new weight can change the reference price, so it drops the price typed for the old one. */
export function updateShipment(values) {
  const hasWeightChanged = values.weightKg !== useRequestDraftStore.getState().weightKg;
  updateRequestDraft(hasWeightChanged ? { ...values, offeredPrice: null } : values);
}

/** A new route has a new reference price, so it also drops the price typed for the old one. */
function updateRoute(fields) {
  updateRequestDraft({ ...fields, offeredPrice: null });
}

export function removeStop(stopIndex) {
  const { stops } = useRequestDraftStore.getState();
  updateRoute({ stops: stops.filter((_, index) => index !== stopIndex) });
}

/**
 * Returns the `kind`, `address` and setter of the draft's waypoint that the `waypoint` route
 * parameter names: "pickup", "dropoff" or the index of a stop. The index after the last adds one.
 */
export function useEditedWaypoint() {
  const { waypoint } = useLocalSearchParams();
  const draft = useRequestDraftStore();

  if (/^\d$/.test(waypoint)) {
    const { stops } = draft;
    const index = Number(waypoint);
    return {
      waypoint,
      kind: "stop",
      address: stops[index],
      setAddress: (address) =>
        updateRoute({ stops: [...stops.slice(0, index), address, ...stops.slice(index + 1)] })
    };
  }

  const kind = waypoint === "pickup" ? "pickup" : "dropoff";
  return {
    waypoint: kind,
    kind,
    address: draft[kind],
    setAddress: (address) => updateRoute({ [kind]: address })
  };
}
