import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinned from "lucide-react-native/icons/map-pinned";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MIN_ADDRESS_QUERY_LENGTH } from "@/api/addresses";
import { AppText } from "@/components/app-text";
import { TextField } from "@/components/form/text-field";
import { ListRow } from "@/components/list/list-row";
import { colors, iconSizes } from "@/design/tokens";
import { useCurrentPosition } from "@/location/use-current-position";

import { RecentAddresses, SavedAddresses, SearchResults } from "./address-lists";
import { usePositionAddress } from "./use-position-address";

const MAX_QUERY_LENGTH = 200;

/** A search field above its suggestions. Results near `origin`, or else the user, come first. */
export function AddressSearch({
  origin,
  hasCurrentLocation,
  hasSavedAddresses,
  onSelect,
  onChooseOnMap
}) {
  const { t } = useTranslation("newRequest");
  const { data: position } = useCurrentPosition();
  const currentAddress = usePositionAddress(hasCurrentLocation ? position : null);
  const [text, setText] = useState("");
  const isSearching = text.trim().length >= MIN_ADDRESS_QUERY_LENGTH;

  return (
    <>
      <TextField
        label={t("search")}
        placeholder={t("searchPlaceholder")}
        prefix={<Search color={colors.textMuted} size={iconSizes.md} />}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCorrect={false}
        autoComplete="street-address"
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
      <View>
        {currentAddress && !isSearching && (
          <ListRow
            icon={LocateFixed}
            tone="live"
            title={t("currentLocation")}
            subtitle={currentAddress.label}
            trailing={null}
            onPress={() => onSelect(currentAddress)}
          />
        )}
        <ListRow icon={MapPinned} title={t("chooseOnMap")} onPress={onChooseOnMap} />
        {hasSavedAddresses && <SavedAddresses text={text} onSelect={onSelect} />}
        {isSearching ? (
          <SearchResults text={text} position={origin ?? position} onSelect={onSelect} />
        ) : (
          <RecentAddresses onSelect={onSelect} />
        )}
      </View>
      <AppText variant="caption" tone="muted" centered>
        {t("attribution")}
      </AppText>
    </>
  );
}
