import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { MapPicker } from "@/components/address/map-picker";
import { useRequestDraftStore } from "@/state/request-draft-store";

import { useEditedWaypoint } from "./draft";

export function MapPickerScreen() {
  const { t } = useTranslation("newRequest");
  const { kind, address, setAddress } = useEditedWaypoint();
  const pickup = useRequestDraftStore((draft) => draft.pickup);

  function confirmAddress(pinAddress) {
    setAddress(pinAddress);
    // Where Home opened the search directly, the route step must replace the search, not the map.
    if (router.canGoBack()) router.back();
    router.dismissTo("/requests/new");
  }

  return (
    <MapPicker
      kind={kind}
      initialPosition={address ?? pickup}
      confirmLabel={t(`confirm.${kind}`)}
      onConfirm={confirmAddress}
    />
  );
}
