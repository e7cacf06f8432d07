import Briefcase from "lucide-react-native/icons/briefcase";
import House from "lucide-react-native/icons/house";
import Star from "lucide-react-native/icons/star";

import { useRecentAddresses, useSavedAddresses } from "@/api/addresses";
import { ListRow } from "@/components/list/list-row";
import { i18n } from "@/i18n";

const KIND_ICONS = { home: House, work: Briefcase, other: Star };

export function getSavedAddressName({ kind, name }) {
  return name ?? i18n.t(`savedAddresses:kinds.${kind}`);
}

/** Returns the position and label of `savedAddress`, without the fields that are private to it. */
export function getLocation({ lat, lng, label }) {
  return { lat, lng, label };
}

/** The recent destinations that are not saved, or undefined until they have loaded. */
export function useUnsavedRecentAddresses() {
  const { data: savedAddresses = [] } = useSavedAddresses();
  return useRecentAddresses().data?.filter(
    ({ label }) => !savedAddresses.some((savedAddress) => savedAddress.label === label)
  );
}

/** @param {{ address: import("@/api/schema").SavedAddressDetail }} props */
export function SavedAddressRow({ address, ...rowProps }) {
  return (
    <ListRow
      icon={KIND_ICONS[address.kind]}
      title={getSavedAddressName(address)}
      subtitle={address.label}
      subtitleLineCount={2}
      {...rowProps}
    />
  );
}
