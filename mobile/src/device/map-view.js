import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import GoogleMapView, { Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";

import { AppText } from "@/components/app-text";
import { CAMERA_MARGIN, STREET_ZOOM } from "@/components/map/map-contract";
import { MarkerIcon } from "@/components/map/marker-icon";
import { useCameraFraming } from "@/components/map/use-camera-framing";
import { useInterpolatedPosition } from "@/components/map/use-interpolated-position";
import { listWaypoints } from "@/components/request/waypoints";
import { googleMapStyle, mapColors } from "@/design/map-style";
import { motion, spacing } from "@/design/tokens";

const TILE_TIMEOUT_MS = 10_000;
const MARKER_RENDER_DELAY_MS = 500;
const MAX_ZOOM = 18;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function createCamera(center) {
  return { center: convertToCoordinate(center), zoom: STREET_ZOOM, heading: 0, pitch: 0 };
}

/** Returns true once `delayMs` has passed since the component mounted. */
function useHasElapsed(delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);

  return hasElapsed;
}

function IconMarker({ kind, position, zIndex }) {
  // Google Maps redraws a marker's bitmap on every frame while tracksViewChanges is true.
  const isIconRendered = useHasElapsed(MARKER_RENDER_DELAY_MS);

  return (
    <Marker
      identifier={kind}
      coordinate={convertToCoordinate(position)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!isIconRendered}
      tappable={false}
      zIndex={zIndex}
    >
      <MarkerIcon kind={kind} />
    </Marker>
  );
}

function ProviderMarker({ position, vehicleKind }) {
  return <IconMarker kind={vehicleKind} position={useInterpolatedPosition(position)} zIndex={2} />;
}

/** Lets touches through, so that "Choose on map" still moves the camera without tiles. */
function TilePlaceholder({ top }) {
  const { t } = useTranslation();

  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder, { paddingTop: top }]}>
      <AppText variant="caption" tone="muted" centered>
        {t("mapUnavailable")}
      </AppText>
    </View>
  );
}

/** @param {import("@/components/map/map-contract").MapViewProps} props */
function MapView(props) {
  const { center, ownPosition, padding, onCenterChange, children } = props;
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [hasTiles, setHasTiles] = useState(false);
  const hasTimedOut = useHasElapsed(TILE_TIMEOUT_MS);
  const animated = !useReducedMotion();
  const { recordPan } = useCameraFraming(props, { isReady, frameCamera });
  const waypoints = listWaypoints(props);

  function frameCamera(points) {
    if (points.length > 1) {
      mapRef.current.fitToCoordinates(points.map(convertToCoordinate), {
        edgePadding: CAMERA_MARGIN,
        animated
      });
    } else if (animated) {
      mapRef.current.animateCamera(createCamera(points[0]), {
        duration: motion.transitionDurationMs
      });
    } else {
      mapRef.current.setCamera(createCamera(points[0]));
    }
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <GoogleMapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        customMapStyle={googleMapStyle}
        userInterfaceStyle="dark"
        initialCamera={createCamera(waypoints[0] ?? center)}
        // The native map does not exist, and so takes no padding, before it is ready.
        mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
        paddingAdjustmentBehavior="never"
        maxZoomLevel={MAX_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onMapLoaded={() => setHasTiles(true)}
        onPanDrag={recordPan}
        onRegionChangeComplete={({ latitude, longitude }) =>
          onCenterChange?.({ lat: latitude, lng: longitude })
        }
        style={StyleSheet.absoluteFill}
      >
        {waypoints.length > 1 && (
          <Polyline
            coordinates={waypoints.map(convertToCoordinate)}
            strokeColor={mapColors.route}
            strokeWidth={4}
          />
        )}
        {ownPosition && <IconMarker kind="ownPosition" position={ownPosition} zIndex={0} />}
        {waypoints.map((waypoint, index) => (
          <IconMarker
            key={`${waypoint.kind}-${index}`}
            kind={waypoint.kind}
            position={waypoint}
            zIndex={1}
          />
        ))}
        {children}
      </GoogleMapView>
      {hasTimedOut && !hasTiles && <TilePlaceholder top={padding.top} />}
    </View>
  );
}

/** @type {import("@/components/map/map-contract").MapAdapter} */
export const map = { MapView, ProviderMarker };

const styles = StyleSheet.create({
  placeholder: {
    paddingHorizontal: spacing.xl,
    backgroundColor: mapColors.land,
    pointerEvents: "none"
  }
});
