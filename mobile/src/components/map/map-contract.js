/**
 * @typedef {{lat: number, lng: number}} Position
 *
 * @typedef {object} MapViewProps
 * @property {Position} center Where the camera is when it has no route and no `fitPoints`.
 * @property {Position} [pickup]
 * @property {Position[]} [stops]
 * @property {Position} [dropoff]
 * @property {Position} [ownPosition]
 * @property {Position[]} [fitPoints] What the camera frames. The default is the route.
 * @property {unknown} [cameraKey] A change frames the same points again after the user has panned.
 * @property {{top: number, bottom: number}} padding The heights that other views cover.
 * @property {(center: Position) => void} [onCenterChange] Called when the camera stops, with the
 *   position at the centre of the area inside `padding`.
 * @property {import("react").ReactNode} [children] A ProviderMarker. It is a child, so that a new
 *   track point re-renders the marker and not the map.
 *
 * @typedef {object} MapAdapter
 * @property {import("react").ComponentType<MapViewProps>} MapView Fills its parent view.
 * @property {import("react").ComponentType<{position: Position, vehicleKind: string}>} ProviderMarker
 */

/** The space between the framed points and the edges of the visible map. */
export const CAMERA_MARGIN = { top: 24, right: 36, bottom: 24, left: 36 };

/** The Web Mercator zoom level at which the camera frames a single point. */
export const STREET_ZOOM = 15;
