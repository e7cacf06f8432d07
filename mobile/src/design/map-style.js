import { colors } from "./tokens";

export const mapColors = {
  land: "#111A2E",
  park: "#10282E",
  water: "#060F24",
  street: "#22304F",
  avenue: "#33456F",
  label: colors.textMuted,
  route: colors.live
};

/** The dark map in the JSON style format of the Google Maps SDK. */
export const googleMapStyle = [
  { elementType: "geometry", stylers: [{ color: mapColors.land }] },
  { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { elementType: "labels.text.fill", stylers: [{ color: mapColors.label }] },
  { elementType: "labels.text.stroke", stylers: [{ color: mapColors.land }] },
  { featureType: "administrative", elementType: "geometry", stylers: [{ visibility: "off" }] },
  { featureType: "poi", elementType: "labels", stylers: [{ visibility: "off" }] },
  { featureType: "poi.park", elementType: "geometry", stylers: [{ color: mapColors.park }] },
  { featureType: "road", elementType: "geometry", stylers: [{ color: mapColors.street }] },
  { featureType: "road.arterial", elementType: "geometry", stylers: [{ color: mapColors.avenue }] },
  { featureType: "road.highway", elementType: "geometry", stylers: [{ color: mapColors.avenue }] },
  { featureType: "transit", stylers: [{ visibility: "off" }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: mapColors.water }] }
];
