import { CAMERA_MARGIN, STREET_ZOOM } from "@/components/map/map-contract";

const TILE_SIZE = 256;

/** A camera's `scale` is the width of the whole world in pixels. */
const STREET_SCALE = TILE_SIZE * 2 ** STREET_ZOOM;
const MIN_SCALE = STREET_SCALE / 64;
const MAX_SCALE = STREET_SCALE * 4;

/** Returns the Web Mercator point of a position, as a fraction of the world's width. */
export function projectPosition({ lat, lng }) {
  return { x: lng / 360, y: -Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }) {
  return { lat: (Math.atan(Math.sinh(-y * 2 * Math.PI)) * 180) / Math.PI, lng: x * 360 };
}

/** Returns the camera that shows all `positions` in a viewport of `width` by `height` pixels. */
export function fitCamera(positions, { width, height }) {
  const points = positions.map(projectPosition);
  const horizontal = fitAxis(
    points.map(({ x }) => x),
    width - CAMERA_MARGIN.left - CAMERA_MARGIN.right
  );
  const vertical = fitAxis(
    points.map(({ y }) => y),
    height - CAMERA_MARGIN.top - CAMERA_MARGIN.bottom
  );
  return {
    x: horizontal.center,
    y: vertical.center,
    scale: Math.min(horizontal.scale, vertical.scale, STREET_SCALE)
  };
}

function fitAxis(values, length) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, scale: Math.max(length, 1) / (max - min) };
}

export function panCamera({ x, y, scale }, deltaX, deltaY) {
  return { x: x - deltaX / scale, y: y - deltaY / scale, scale };
}

export function zoomCamera(camera, factor) {
  return { ...camera, scale: Math.min(Math.max(camera.scale * factor, MIN_SCALE), MAX_SCALE) };
}
