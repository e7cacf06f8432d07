import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { AddressSearch } from "@/components/address/address-search";
import { Screen } from "@/components/layout/screen";
import { isShipment } from "@/components/request/services";
import { useRequestDraftStore } from "@/state/request-draft-store";

import { useEditedWaypoint } from "./draft";

export function AddressSearchScreen() {
  const { t } = useTranslation("newRequest");
  const { waypoint, kind, setAddress } = useEditedWaypoint();
  const draft = useRequestDraftStore();

  function selectAddress(address) {
    setAddress(address);
    router.dismissTo("/requests/new");
  }

  return (
    <Screen title={t(`searchTitle.${kind}`)} hasBackButton>
      <AddressSearch
        origin={draft.pickup}
        hasCurrentLocation={kind === "pickup" || isShipment(draft)}
        hasSavedAddresses
        onSelect={selectAddress}
        onChooseOnMap={() => router.navigate(`/requests/new/map?waypoint=${waypoint}`)}
      />
    </Screen>
  );
}
