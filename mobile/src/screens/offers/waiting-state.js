import Radar from "lucide-react-native/icons/radar";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters";
import { EmptyState } from "@/components/empty-state";
import { colors, radii } from "@/design/tokens";

const MAP_PADDING = { top: 0, bottom: 0 };

/** Shown until the first offer. The map lets the customer check the route in the meantime. */
export function WaitingState({ request: { pickup, stops, dropoff, scheduledAt } }) {
  const { t } = useTranslation("offers", { keyPrefix: "empty" });
  const { MapView } = useAdapters().map;
  return (
    <>
      <EmptyState
        icon={Radar}
        tone="live"
        title={t("title")}
        message={t(scheduledAt ? "scheduledMessage" : "message")}
      />
      <View aria-hidden style={styles.map}>
        <MapView
          center={pickup}
          pickup={pickup}
          stops={stops}
          dropoff={dropoff}
          padding={MAP_PADDING}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 280,
    overflow: "hidden",
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: "none"
  }
});
