import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAdapters } from "@/adapters";
import { useConfig } from "@/api/config";
import { Row } from "@/components/row";
import { colors, MIN_TOUCH_SIZE, radii, shadows, spacing } from "@/design/tokens";

import { BackButton } from "./back-button";
import { ConnectionBanner } from "./connection-banner";
import { FooterGradient } from "./footer-gradient";
import { useBottomInset } from "./use-bottom-inset";

const HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.sm;
// The camera needs this much height to frame a route inside its margins.
const MIN_MAP_HEIGHT = 80;

/**
 * The scaffold of a screen with a full-screen map. `children` scroll in a bottom panel above the
 * pinned `footer`. `mapProps` and `mapChildren` go to the map adapter's MapView, and `mapOverlay`
 * is laid over the part of the map that the header and the panel leave visible.
 */
export function MapScreen({
  mapProps,
  mapChildren,
  mapOverlay,
  hasBackButton,
  onBack,
  headerLeading,
  headerAction,
  footer,
  hasTabBar,
  offlineMessage,
  children
}) {
  const { MapView } = useAdapters().map;
  const { data: config } = useConfig();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset(hasTabBar);
  const [panelHeight, setPanelHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <MapView
        {...mapProps}
        center={mapProps?.center ?? config.mapCentre}
        padding={{ top: top + HEADER_HEIGHT, bottom: panelHeight }}
      >
        {mapChildren}
      </MapView>
      <Row style={[styles.header, { marginTop: top }]}>
        <View>{hasBackButton ? <BackButton floating onPress={onBack} /> : headerLeading}</View>
        {headerAction}
      </Row>
      <View style={styles.overlay}>{mapOverlay}</View>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={(event) => setPanelHeight(Math.round(event.nativeEvent.layout.height))}
        style={[styles.panel, { paddingBottom: bottomInset }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <ConnectionBanner offlineMessage={offlineMessage} />
          {children}
        </ScrollView>
        {footer && (
          <View style={styles.footer}>
            <FooterGradient color={colors.panel} height={spacing.md} />
            {footer}
          </View>
        )}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    // The panel rises with the keyboard, and must not cover the header's buttons.
    zIndex: 1,
    minHeight: HEADER_HEIGHT,
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
    pointerEvents: "box-none"
  },
  overlay: { flex: 1, minHeight: MIN_MAP_HEIGHT, pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    maxHeight: "74%",
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
    boxShadow: shadows.panel
  },
  content: { gap: spacing.sm, padding: spacing.md },
  footer: { gap: spacing.xs, padding: spacing.md, paddingTop: 0 }
});
