import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Row } from "@/components/row";
import { colors, spacing } from "@/design/tokens";

import { WaypointIcon } from "./waypoint-icon";
import { listWaypoints } from "./waypoints";

/** The addresses of a route, joined by a line. */
export function RouteSummary({ pickup, stops, dropoff, numberOfLines = 2 }) {
  const { t } = useTranslation();
  const waypoints = listWaypoints({ pickup, stops, dropoff });
  // "middle" keeps the house number, but Android supports it only for a single line.
  const ellipsizeMode = numberOfLines === 1 ? "middle" : "tail";

  return (
    <View>
      {waypoints.map(({ kind, label }, index) => (
        <Row key={index} accessible accessibilityLabel={`${t(`waypoints.${kind}`)}: ${label}`}>
          <View style={styles.iconColumn}>
            <View style={[styles.connector, index > 0 && styles.visibleConnector]} />
            <WaypointIcon kind={kind} />
            <View
              style={[styles.connector, index < waypoints.length - 1 && styles.visibleConnector]}
            />
          </View>
          <AppText numberOfLines={numberOfLines} ellipsizeMode={ellipsizeMode} style={styles.label}>
            {label}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  iconColumn: { alignSelf: "stretch", alignItems: "center", gap: 2 },
  connector: { flex: 1, width: 2 },
  visibleConnector: { backgroundColor: colors.borderStrong },
  label: { flex: 1, marginVertical: spacing.xxs }
});
