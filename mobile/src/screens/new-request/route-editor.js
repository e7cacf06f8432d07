import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOffline } from "@/api/connection-status";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { IconButton } from "@/components/icon-button";
import { WaypointIcon } from "@/components/request/waypoint-icon";
import { Row } from "@/components/row";
import { ScalePressable } from "@/components/scale-pressable";
import { colors, CONTROL_HEIGHT, MIN_TOUCH_SIZE, spacing } from "@/design/tokens";
import { formatDistance, formatDuration } from "@/i18n/formats";
import { useCurrentPosition } from "@/location/use-current-position";
import { useRequestDraftStore } from "@/state/request-draft-store";

import { removeStop, useServiceForm } from "./draft";

/** The draft's waypoints, each opening the address search, above the length of the trip. */
export function RouteEditor({ quote }) {
  const { t } = useTranslation("newRequest");
  const { pickup, stops, dropoff } = useRequestDraftStore();
  const canAddStop = stops.length < useServiceForm().maxStopCount;
  const { isFetching, isSuccess } = useCurrentPosition();
  const isOffline = useIsOffline();

  return (
    <Card style={styles.card}>
      <WaypointRow
        kind="pickup"
        address={pickup}
        isLocating={!isOffline && (isFetching || isSuccess)}
        onPress={() => openAddressSearch("pickup")}
      />
      {stops.map((stop, index) => (
        <WaypointRow
          key={index}
          kind="stop"
          address={stop}
          onPress={() => openAddressSearch(index)}
        >
          <IconButton
            icon={X}
            tone="muted"
            label={t("removeStop", { address: stop.label })}
            onPress={() => removeStop(index)}
          />
        </WaypointRow>
      ))}
      <WaypointRow kind="dropoff" address={dropoff} onPress={() => openAddressSearch("dropoff")} />
      {(quote || canAddStop) && (
        <Row wrap gap={0} style={[styles.dividedRow, styles.footer]}>
          <AppText variant="label" tone="muted">
            {quote && `${formatDistance(quote.distanceKm)} · ${formatDuration(quote.durationMin)}`}
          </AppText>
          {canAddStop && (
            <Button
              variant="text"
              icon={Plus}
              label={t("addStop")}
              onPress={() => openAddressSearch(stops.length)}
              style={styles.addStop}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

function WaypointRow({ kind, address, isLocating, onPress, children }) {
  const { t } = useTranslation("newRequest");
  const kindLabel = t(`common:waypoints.${kind}`);
  const addressLabel = address?.label ?? t(isLocating ? "locating" : "chooseAddress");

  return (
    <Row style={kind !== "pickup" && styles.dividedRow}>
      <ScalePressable
        accessibilityLabel={`${kindLabel}: ${addressLabel}`}
        onPress={onPress}
        style={styles.waypoint}
      >
        <WaypointIcon kind={kind} />
        <View style={styles.text}>
          <AppText variant="caption" tone="muted">
            {kindLabel}
          </AppText>
          <AppText variant="strong" tone={address ? "default" : "accent"} numberOfLines={2}>
            {addressLabel}
          </AppText>
        </View>
      </ScalePressable>
      {children}
    </Row>
  );
}

function openAddressSearch(waypoint) {
  router.navigate(`/requests/new/address?waypoint=${waypoint}`);
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  dividedRow: { borderTopWidth: 1, borderColor: colors.border },
  waypoint: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs
  },
  text: { flex: 1 },
  footer: { minHeight: MIN_TOUCH_SIZE, alignContent: "center", justifyContent: "space-between" },
  addStop: { paddingHorizontal: 0 }
});
