import { useEffect, useEffectEvent, useRef } from "react";

import { listWaypoints } from "@/components/request/waypoints";

function listCameraPoints({ center, fitPoints, ...route }) {
  const points = fitPoints ?? listWaypoints(route);
  return (points.length > 0 ? points : [center]).map(({ lat, lng }) => ({ lat, lng }));
}

/**
 * Calls `frameCamera(points)` when the points to show change. A change of padding calls it too,
 * unless the user has panned since, which the map reports through the returned `recordPan`.
 *
 * @param {import("./map-contract").MapViewProps} mapProps
 */
export function useCameraFraming(mapProps, { isReady, frameCamera }) {
  const points = listCameraPoints(mapProps);
  const framingKey = JSON.stringify([points, mapProps.cameraKey]);
  const pannedFramingKey = useRef(null);
  const framePoints = useEffectEvent(() => frameCamera(points));
  const { top, bottom } = mapProps.padding;

  useEffect(() => {
    if (!isReady || pannedFramingKey.current === framingKey) return;
    pannedFramingKey.current = null;
    framePoints();
  }, [isReady, framingKey, top, bottom]);

  function recordPan() {
    pannedFramingKey.current = framingKey;
  }

  return { recordPan };
}
