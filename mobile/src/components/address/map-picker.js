import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useConfig } from "@/api/config";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { MapScreen } from "@/components/layout/map-screen";
import { WaypointIcon } from "@/components/request/waypoint-icon";
import { useAnnouncement } from "@/components/use-announcement";
import { colors, radii, spacing } from "@/design/tokens";
import { useCurrentPosition } from "@/location/use-current-position";

import { usePositionAddress } from "./use-position-address";

/** A screen that picks an address by moving the map under the fixed pin of a waypoint `kind`. */
export function MapPicker({ kind, initialPosition, confirmLabel, onConfirm }) {
  const { t } = useTranslation("newRequest");
  const { data: ownPosition } = useCurrentPosition();
  const { mapCentre } = useConfig().data;
  const [initialCenter] = useState(initialPosition ?? ownPosition ?? mapCentre);
  const [pinPosition, setPinPosition] = useState(initialCenter);
  const address = usePositionAddress(pinPosition);
  useAnnouncement(address?.label);

  return (
    <MapScreen
      hasBackButton
      mapProps={{ center: initialCenter, ownPosition, onCenterChange: setPinPosition }}
      mapOverlay={
        <View style={styles.pin}>
          <WaypointIcon kind={kind} size={30} />
          <View style={styles.pinStem} />
        </View>
      }
      footer={<Button label={confirmLabel} loading={!address} onPress={() => onConfirm(address)} />}
    >
      <View style={styles.text}>
        <AppText variant="caption" tone="muted">
          {t("moveMap")}
        </AppText>
        {/* One line keeps the panel's height, and so the pin's position, constant. */}
        <AppText variant="heading" numberOfLines={1} ellipsizeMode="middle">
          {address?.label ?? t("findingAddress")}
        </AppText>
      </View>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  pin: { height: "50%", alignItems: "center", justifyContent: "flex-end", pointerEvents: "none" },
  pinStem: {
    width: 3,
    height: 20,
    borderBottomLeftRadius: radii.full,
    borderBottomRightRadius: radii.full,
    backgroundColor: colors.text
  },
  text: { gap: spacing.xxs }
});
