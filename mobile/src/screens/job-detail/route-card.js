import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters";
import { Card } from "@/components/card";
import { RouteSummary } from "@/components/route-summary";
import { Row } from "@/components/row";
import { SchedulePill } from "@/components/shipment/shipment-pills";
import { StatusPill } from "@/components/status-pill";
import { radii, spacing } from "@/design/tokens";
import { formatDistance } from "@/i18n/formats";

const MAP_PADDING = { top: 0, bottom: 0 };

export function RouteCard({ request }) {
  const { MapView } = useAdapters().map;
  const { pickup, stops, dropoff } = request;
  const route = { pickup, stops, dropoff };

  return (
    <Card>
      <View aria-hidden style={styles.map}>
        <MapView {...route} center={pickup} padding={MAP_PADDING} />
      </View>
      <RouteSummary {...route} />
      <Row wrap gap={spacing.xs}>
        <SchedulePill request={request} />
        <StatusPill label={formatDistance(request.distanceKm)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The map takes no touches, so a drag over it scrolls the screen.
  map: { height: 140, overflow: "hidden", borderRadius: radii.sm, pointerEvents: "none" }
});
