import { router, usePathname } from "expo-router";
import { useEffect, useState } from "react";

import { useAdapters } from "@/adapters";
import { getServerTime } from "@/api/server-clock";
import { setCurrentPath } from "@/notifications/notifications";
import { useIsAppInBackground } from "@/state/app-state";

/** @typedef {{ path: string, serverTime: number }} NotificationPress */

/**
 * Opens the screen of a pressed notification, and removes the notification of a visible screen.
 *
 * @returns {NotificationPress | null} The latest press.
 */
export function useNotificationNavigation() {
  const { pushGateway } = useAdapters();
  const pathname = usePathname();
  const isBackground = useIsAppInBackground();
  const [press, setPress] = useState(null);

  useEffect(
    () => pushGateway.subscribeToPress((path) => setPress({ path, serverTime: getServerTime() })),
    [pushGateway]
  );

  // This runs one render after mounting, so its screen covers the job that a restart reopens.
  useEffect(() => {
    if (press) router.navigate(press.path);
  }, [press]);

  useEffect(() => {
    setCurrentPath(pathname);
    if (!isBackground) pushGateway.cancel(pathname);
    return () => setCurrentPath(null);
  }, [pushGateway, pathname, isBackground]);

  return press;
}
