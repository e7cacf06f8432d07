import Clock from "lucide-react-native/icons/clock";
import HandCoins from "lucide-react-native/icons/hand-coins";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSavedAddresses } from "@/api/addresses";
import { AddressRow } from "@/components/address/address-row";
import {
  getLocation,
  SavedAddressRow,
  useUnsavedRecentAddresses
} from "@/components/address/saved-address";
import { ListRow } from "@/components/list/list-row";

const MAX_ROW_COUNT = 3;

/** Home, Work and the latest destinations, or how Trato works for a user who has none. */
export function RecentDestinations({ onSelect }) {
  const { t } = useTranslation("home");
  const { data: savedAddresses = [] } = useSavedAddresses();
  const recentAddresses = useUnsavedRecentAddresses();
  const pinnedAddresses = savedAddresses.filter(({ kind }) => kind !== "other");

  if (!recentAddresses) return null;
  if (pinnedAddresses.length + recentAddresses.length === 0) {
    return <ListRow icon={HandCoins} title={t("common:tagline")} subtitle={t("introduction")} />;
  }

  return (
    <View>
      {pinnedAddresses.map((address) => (
        <SavedAddressRow
          key={address.id}
          address={address}
          onPress={() => onSelect(getLocation(address))}
        />
      ))}
      {recentAddresses.slice(0, MAX_ROW_COUNT - pinnedAddresses.length).map((address, index) => (
        <AddressRow
          key={index}
          icon={Clock}
          label={address.label}
          onPress={() => onSelect(address)}
        />
      ))}
    </View>
  );
}
