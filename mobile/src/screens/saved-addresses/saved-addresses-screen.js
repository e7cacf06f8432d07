import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { useSavedAddresses } from "@/api/addresses";
import { SavedAddressRow } from "@/components/address/saved-address";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Screen } from "@/components/layout/screen";
import { MenuCard } from "@/components/list/menu-card";
import { QueryState } from "@/components/query-state";

import { EditableAddressRow } from "./editable-address-row";

const PRESET_KINDS = ["home", "work"];

export function SavedAddressesScreen() {
  const { t } = useTranslation("savedAddresses");
  return (
    <Screen
      title={t("title")}
      hasBackButton
      footer={<Button icon={Plus} label={t("add.other")} onPress={() => openSearch("other")} />}
    >
      <AppText tone="muted">{t("introduction")}</AppText>
      <QueryState query={useSavedAddresses()}>
        {(addresses) => <AddressCard addresses={addresses} />}
      </QueryState>
    </Screen>
  );
}

function AddressCard({ addresses }) {
  const { t } = useTranslation("savedAddresses");
  const presetAddresses = PRESET_KINDS.map(
    (kind) => addresses.find((address) => address.kind === kind) ?? { kind }
  );
  const otherAddresses = addresses.filter(({ kind }) => kind === "other");

  return (
    <MenuCard>
      {[...presetAddresses, ...otherAddresses].map((address) =>
        address.id ? (
          <EditableAddressRow
            key={address.id}
            address={address}
            onEdit={() => openSearch(address.kind, address.id)}
          />
        ) : (
          <SavedAddressRow
            key={address.kind}
            address={address}
            tone="muted"
            subtitle={t(`add.${address.kind}`)}
            onPress={() => openSearch(address.kind)}
          />
        )
      )}
    </MenuCard>
  );
}

function openSearch(kind, addressId) {
  router.navigate({ pathname: "/profile/saved-addresses/search", params: { kind, addressId } });
}
