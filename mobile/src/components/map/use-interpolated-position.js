import { useEffect, useEffectEvent, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

const INTERPOLATION_DURATION_MS = 1000;

/** Returns a position that moves linearly to each new `lat` and `lng`, one step per frame. */
export function useInterpolatedPosition({ lat, lng }) {
  const isMotionReduced = useReducedMotion();
  const [position, setPosition] = useState({ lat, lng });
  const getCurrentPosition = useEffectEvent(() => position);

  useEffect(() => {
    const origin = getCurrentPosition();
    if (isMotionReduced || (origin.lat === lat && origin.lng === lng)) return;

    const startTime = performance.now();
    let frameId = requestAnimationFrame(function renderFrame() {
      const progress = Math.min((performance.now() - startTime) / INTERPOLATION_DURATION_MS, 1);
      setPosition({
        lat: origin.lat * (1 - progress) + lat * progress,
        lng: origin.lng * (1 - progress) + lng * progress
      });
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [lat, lng, isMotionReduced]);

  return isMotionReduced ? { lat, lng } : position;
}
