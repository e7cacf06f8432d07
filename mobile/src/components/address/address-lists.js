import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAddressSearch, useSavedAddresses } from "@/api/addresses";
import { EmptyState } from "@/components/empty-state";
import { QueryState } from "@/components/query-state";
import { SectionTitle } from "@/components/section-title";
import { spacing } from "@/design/tokens";

import { AddressRow } from "./address-row";
import {
  getLocation,
  getSavedAddressName,
  SavedAddressRow,
  useUnsavedRecentAddresses
} from "./saved-address";

/** The saved addresses whose name or label contains `text`, ignoring case and accents. */
export function SavedAddresses({ text, onSelect }) {
  const { t } = useTranslation("newRequest");
  const { data: savedAddresses = [] } = useSavedAddresses();
  const addresses = savedAddresses.filter((address) =>
    normalizeText(`${getSavedAddressName(address)} ${address.label}`).includes(normalizeText(text))
  );
  if (addresses.length === 0) return null;

  return (
    <>
      <SectionTitle title={t("saved")} style={styles.title} />
      {addresses.map((address) => (
        <SavedAddressRow
          key={address.id}
          address={address}
          trailing={null}
          onPress={() => onSelect(getLocation(address))}
        />
      ))}
    </>
  );
}

export function RecentAddresses({ onSelect }) {
  const { t } = useTranslation("newRequest");
  const addresses = useUnsavedRecentAddresses() ?? [];
  if (addresses.length === 0) return null;

  return <AddressList title={t("recent")} icon={Clock} addresses={addresses} onSelect={onSelect} />;
}

export function SearchResults({ text, position, onSelect }) {
  const { t } = useTranslation("newRequest");

  return (
    <QueryState query={useAddressSearch(text, position)}>
      {(addresses) =>
        addresses.length > 0 ? (
          <AddressList
            title={t("results")}
            icon={MapPin}
            addresses={addresses}
            onSelect={onSelect}
          />
        ) : (
          <EmptyState icon={MapPinOff} title={t("noResults")} message={t("noResultsHint")} />
        )
      }
    </QueryState>
  );
}

function AddressList({ title, icon, addresses, onSelect }) {
  return (
    <>
      <SectionTitle title={title} style={styles.title} />
      {addresses.map((address) => (
        <AddressRow
          key={`${address.label}:${address.lat},${address.lng}`}
          icon={icon}
          label={address.label}
          trailing={null}
          onPress={() => onSelect(address)}
        />
      ))}
    </>
  );
}

function normalizeText(text) {
  return text
    .trim()
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md, marginBottom: spacing.xxs }
});
