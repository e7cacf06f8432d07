import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters";
import { radii } from "@/design/tokens";

const MAP_PADDING = { top: 0, bottom: 0 };

/** A picture of the route of `request`. It takes no touches, so a drag scrolls the screen. */
export function RouteMap({ request: { pickup, stops, dropoff }, height }) {
  const { MapView } = useAdapters().map;
  const route = { pickup, stops, dropoff };
  return (
    <View aria-hidden style={[styles.map, { height }]}>
      <MapView {...route} center={pickup} padding={MAP_PADDING} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "hidden", borderRadius: radii.sm, pointerEvents: "none" }
});
