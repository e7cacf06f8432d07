import { StyleSheet, View } from "react-native";

import { VEHICLE_ICONS } from "@/components/person/vehicle-icons";
import { WaypointIcon } from "@/components/request/waypoint-icon";
import { colors, radii, tones } from "@/design/tokens";

/**
 * The view inside a map marker, anchored at its centre.
 *
 * @param {object} props
 * @param {"pickup" | "stop" | "dropoff" | "ownPosition" | import("@/api/schema").VehicleKind} props.kind
 */
export function MarkerIcon({ kind }) {
  const VehicleIcon = VEHICLE_ICONS[kind];
  if (VehicleIcon) {
    return (
      <View style={[styles.circle, styles.provider]}>
        <VehicleIcon color={colors.background} size={20} />
      </View>
    );
  }

  if (kind === "ownPosition") {
    return (
      <View style={[styles.circle, styles.accuracyCircle]}>
        <View style={styles.ownPosition} />
      </View>
    );
  }

  return <WaypointIcon kind={kind} size={kind === "stop" ? 16 : 22} />;
}

const styles = StyleSheet.create({
  circle: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full
  },
  provider: { borderWidth: 3, borderColor: colors.background, backgroundColor: colors.live },
  accuracyCircle: {
    borderWidth: 1,
    borderColor: tones.live.border,
    backgroundColor: tones.live.fill
  },
  ownPosition: {
    width: 16,
    height: 16,
    borderRadius: radii.full,
    borderWidth: 2.5,
    borderColor: colors.text,
    backgroundColor: colors.live
  }
});
