// Android can destroy the app to free memory while the system camera is in front.
import { getPendingResultAsync } from "expo-image-picker";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { clearPick, restorePick, useInterruptedPickStore } from "@/state/interrupted-pick-store";

/** Reopens the screen of an interrupted pick. Call it once, in the signed-in layout. */
export function useInterruptedPickNavigation() {
  useEffect(() => {
    resumePick().catch((error) => console.warn("Photo pick recovery failed", error));
  }, []);
}

async function resumePick() {
  const pathname = await restorePick();
  if (!pathname) return;

  router.navigate(pathname, { withAnchor: true });
  const result = await getPendingResultAsync();
  useInterruptedPickStore.setState({ pathname, photoUri: result?.assets?.[0].uri ?? null });
}

/** Calls `onPick(uri)` once with the photo of a pick that was interrupted on this screen. */
export function useRecoveredPhoto(onPick) {
  // The initial value, because `usePathname` also follows the screens that open above this one.
  const [ownPathname] = useState(usePathname());
  const photoUri = useInterruptedPickStore((pick) =>
    pick.pathname === ownPathname ? pick.photoUri : null
  );
  const handlePick = useEffectEvent(onPick);

  useEffect(() => {
    if (!photoUri) return;
    clearPick();
    handlePick(photoUri);
  }, [photoUri]);
}
