import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AddressSearch } from "@/components/address/address-search";
import { getLocation } from "@/components/address/saved-address";
import { Button } from "@/components/button";
import { Screen } from "@/components/layout/screen";

import { SaveAddressSheet } from "./save-address-sheet";
import { useEditedAddress } from "./use-edited-address";

export function SavedAddressSearchScreen() {
  const { t } = useTranslation("savedAddresses");
  const address = useEditedAddress();
  const [location, setLocation] = useState(null);

  function openMap() {
    const params = { kind: address.kind, addressId: address.id };
    router.navigate({ pathname: "/profile/saved-addresses/map", params });
  }

  return (
    <Screen
      title={address.name ?? t(`formTitles.${address.kind}`)}
      subtitle={address.label}
      hasBackButton
      headerAction={
        address.name && (
          <Button
            variant="text"
            label={t("rename")}
            onPress={() => setLocation(getLocation(address))}
          />
        )
      }
    >
      <AddressSearch hasCurrentLocation onSelect={setLocation} onChooseOnMap={openMap} />
      <SaveAddressSheet address={address} location={location} onClose={() => setLocation(null)} />
    </Screen>
  );
}
