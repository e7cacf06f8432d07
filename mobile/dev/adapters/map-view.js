import { createContext, use, useState } from "react";
import { Image, StyleSheet, Text, View } from "react-native";
import Svg, { Polyline } from "react-native-svg";

import { MarkerIcon } from "@/components/map/marker-icon";
import { useCameraFraming } from "@/components/map/use-camera-framing";
import { useInterpolatedPosition } from "@/components/map/use-interpolated-position";
import { listWaypoints } from "@/components/request/waypoints";
import { mapColors } from "@/design/map-style";

import {
  fitCamera,
  panCamera,
  projectPosition,
  unprojectPoint,
  zoomCamera
} from "./map-projection";
import streetMap from "./montevideo.svg";

const STREET_MAP_NORTH_WEST = { lat: -34.8, lng: -56.34 };
const STREET_MAP_SOUTH_EAST = { lat: -34.95, lng: -55.98 };
// Below this camera scale the district names overlap.
const MIN_LABEL_SCALE = 1_600_000;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 400;

const DISTRICTS = [
  { name: "Centro", lat: -34.9035, lng: -56.196 },
  { name: "Cordón", lat: -34.9025, lng: -56.178 },
  { name: "Aguada", lat: -34.891, lng: -56.188 },
  { name: "Parque Batlle", lat: -34.895, lng: -56.155 },
  { name: "Pocitos", lat: -34.909, lng: -56.151 },
  { name: "Buceo", lat: -34.898, lng: -56.131 },
  { name: "Malvín", lat: -34.891, lng: -56.105 },
  { name: "Prado", lat: -34.862, lng: -56.203 },
  { name: "Unión", lat: -34.876, lng: -56.14 }
];

/** Holds the function that converts a position to `{left, top}` pixels in the map view. */
const ProjectionContext = createContext(null);

function Marker({ position, children }) {
  const getOffset = use(ProjectionContext);
  return <View style={[styles.marker, getOffset(position)]}>{children}</View>;
}

function ProviderMarker({ position, vehicleKind }) {
  return (
    <Marker position={useInterpolatedPosition(position)}>
      <View testID="provider-marker">
        <MarkerIcon kind={vehicleKind} />
      </View>
    </Marker>
  );
}

function StreetLayer({ hasLabels }) {
  const getOffset = use(ProjectionContext);
  const { left, top } = getOffset(STREET_MAP_NORTH_WEST);
  const southEast = getOffset(STREET_MAP_SOUTH_EAST);

  return (
    <>
      <Image
        source={streetMap}
        resizeMode="stretch"
        style={{
          position: "absolute",
          left,
          top,
          width: southEast.left - left,
          height: southEast.top - top
        }}
      />
      {hasLabels &&
        DISTRICTS.map((district) => (
          <Marker key={district.name} position={district}>
            <Text style={styles.districtName}>{district.name}</Text>
          </Marker>
        ))}
    </>
  );
}

function RouteLayer({ waypoints }) {
  const getOffset = use(ProjectionContext);
  const points = waypoints
    .map(getOffset)
    .map(({ left, top }) => `${left},${top}`)
    .join(" ");
  const line = { points, fill: "none", stroke: mapColors.route, strokeLinejoin: "round" };

  return (
    <>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Polyline {...line} strokeWidth={12} strokeOpacity={0.15} />
        <Polyline {...line} strokeWidth={4} />
      </Svg>
      {waypoints.map((waypoint, index) => (
        <Marker key={index} position={waypoint}>
          <MarkerIcon kind={waypoint.kind} />
        </Marker>
      ))}
    </>
  );
}

/** @param {import("@/components/map/map-contract").MapViewProps} props */
function MapView(props) {
  const { ownPosition, padding, onCenterChange, children } = props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState(null);
  const viewport = { width: size.width, height: size.height - padding.top - padding.bottom };
  const { recordPan } = useCameraFraming(props, {
    isReady: size.width > 0,
    frameCamera: (points) => settleCamera(fitCamera(points, viewport))
  });

  function settleCamera(newCamera) {
    setCamera(newCamera);
    onCenterChange?.(unprojectPoint(newCamera));
  }

  function getOffset(position) {
    const { x, y } = projectPosition(position);
    return {
      left: (x - camera.x) * camera.scale + viewport.width / 2,
      top: (y - camera.y) * camera.scale + viewport.height / 2 + padding.top
    };
  }

  function handlePointerMove({ currentTarget, pointerId, movementX, movementY }) {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    recordPan();
    setCamera((current) => panCamera(current, movementX, movementY));
  }

  return (
    <View
      aria-hidden
      testID="map"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      onPointerDown={(event) => event.currentTarget.setPointerCapture(event.pointerId)}
      onPointerMove={handlePointerMove}
      onPointerUp={() => settleCamera(camera)}
      onWheel={(event) =>
        settleCamera(zoomCamera(camera, 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)))
      }
      style={[StyleSheet.absoluteFill, styles.map]}
    >
      {camera && (
        <ProjectionContext value={getOffset}>
          <StreetLayer hasLabels={camera.scale >= MIN_LABEL_SCALE} />
          {ownPosition && (
            <Marker position={ownPosition}>
              <MarkerIcon kind="ownPosition" />
            </Marker>
          )}
          <RouteLayer waypoints={listWaypoints(props)} />
          {children}
        </ProjectionContext>
      )}
      <Text style={[styles.attribution, { bottom: padding.bottom }]}>© OpenStreetMap</Text>
    </View>
  );
}

/**
 * A schematic map of Montevideo that needs no tile server. Drag to pan, and scroll to zoom.
 *
 * @type {import("@/components/map/map-contract").MapAdapter}
 */
export const map = { MapView, ProviderMarker };

const styles = StyleSheet.create({
  map: {
    overflow: "hidden",
    backgroundColor: mapColors.water,
    cursor: "grab",
    touchAction: "none",
    userSelect: "none"
  },
  marker: {
    position: "absolute",
    width: 0,
    height: 0,
    alignItems: "center",
    justifyContent: "center"
  },
  districtName: {
    width: 120,
    color: mapColors.label,
    fontSize: 9,
    fontWeight: "600",
    letterSpacing: 1,
    opacity: 0.75,
    textAlign: "center",
    textTransform: "uppercase"
  },
  attribution: {
    position: "absolute",
    left: 20,
    marginBottom: 4,
    color: mapColors.label,
    fontSize: 9,
    opacity: 0.75
  }
});
