/**
 * Lists the points of a route in travel order, each with its `kind`. An unset end is left out.
 *
 * @returns {{kind: "pickup" | "stop" | "dropoff", lat: number, lng: number, label: string}[]}
 */
export function listWaypoints({ pickup, stops = [], dropoff }) {
  return [
    pickup && { ...pickup, kind: "pickup" },
    ...stops.map((stop) => ({ ...stop, kind: "stop" })),
    dropoff && { ...dropoff, kind: "dropoff" }
  ].filter(Boolean);
}
