import { useLocalSearchParams } from "expo-router";

import { useQuote } from "@/api/quotes";
import { updateRequestDraft, useRequestDraftStore } from "@/state/request-draft-store";

/** What the form asks for, by service. Each step after "route" is a route of the same name. */
const SERVICE_FORMS = {
  ride: { steps: ["route", "price"], maxStopCount: 2 }
};

export function useServiceForm() {
  return useRequestDraftStore(({ service }) => SERVICE_FORMS[service]);
}

export function useDraftQuote() {
  const { service, pickup, stops, dropoff } = useRequestDraftStore();
  return useQuote({ service, pickup, stops, dropoff });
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
