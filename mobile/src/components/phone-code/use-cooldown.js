import { useState } from "react";

import { getServerTime } from "@/api/server-clock";
import { useSecondsUntil } from "@/components/use-server-time";

function calculateDeadline(seconds) {
  return new Date(getServerTime() + seconds * 1000).toISOString();
}

/** Returns the seconds left of a wait, and a function that starts a new wait of `seconds`. */
export function useCooldown(initialSeconds = 0) {
  const [deadline, setDeadline] = useState(() => calculateDeadline(initialSeconds));
  return [useSecondsUntil(deadline), (seconds) => setDeadline(calculateDeadline(seconds))];
}
