import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MapPicker } from "@/components/address/map-picker";

import { SaveAddressSheet } from "./save-address-sheet";
import { useEditedAddress } from "./use-edited-address";

export function SavedAddressMapScreen() {
  const { t } = useTranslation("savedAddresses");
  const address = useEditedAddress();
  const [location, setLocation] = useState(null);

  return (
    <>
      <MapPicker
        kind="dropoff"
        initialPosition={address.id ? address : null}
        confirmLabel={t("confirmPin")}
        onConfirm={setLocation}
      />
      <SaveAddressSheet address={address} location={location} onClose={() => setLocation(null)} />
    </>
  );
}
