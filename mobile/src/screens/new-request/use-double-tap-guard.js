import { useEffect, useState } from "react";

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Returns true after mounting, while a tap can still belong to a double tap on another screen. */
export function useDoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive;
}
