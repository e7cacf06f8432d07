import Clock from "lucide-react-native/icons/clock";
import HandCoins from "lucide-react-native/icons/hand-coins";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRecentAddresses } from "@/api/addresses";
import { ListRow } from "@/components/list-row";

const MAX_ROW_COUNT = 3;

/** The latest destinations, or how Trato works for a user who has none. */
export function RecentDestinations({ onSelect }) {
  const { t } = useTranslation("home");
  const { data: addresses } = useRecentAddresses();

  if (!addresses) return null;
  if (addresses.length === 0) {
    return <ListRow icon={HandCoins} title={t("common:tagline")} subtitle={t("introduction")} />;
  }

  return (
    <View>
      {addresses.slice(0, MAX_ROW_COUNT).map((address, index) => (
        <ListRow
          key={index}
          icon={Clock}
          tone="muted"
          title={address.label}
          onPress={() => onSelect(address)}
        />
      ))}
    </View>
  );
}
