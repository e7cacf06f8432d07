import { router } from "expo-router";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinned from "lucide-react-native/icons/map-pinned";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MIN_ADDRESS_QUERY_LENGTH } from "@/api/addresses";
import { AppText } from "@/components/app-text";
import { ListRow } from "@/components/list-row";
import { Screen } from "@/components/screen";
import { TextField } from "@/components/text-field";
import { colors, iconSizes } from "@/design/tokens";
import { useCurrentPosition } from "@/location/use-current-position";
import { useRequestDraftStore } from "@/state/request-draft-store";

import { RecentAddresses, SearchResults } from "./address-lists";
import { useEditedWaypoint } from "./draft";
import { usePositionAddress } from "./use-position-address";

const MAX_QUERY_LENGTH = 200;

export function AddressSearchScreen() {
  const { t } = useTranslation("newRequest");
  const { waypoint, kind, setAddress } = useEditedWaypoint();
  const pickup = useRequestDraftStore((draft) => draft.pickup);
  const { data: position } = useCurrentPosition();
  const currentAddress = usePositionAddress(kind === "pickup" ? position : null);
  const [text, setText] = useState("");
  const isSearching = text.trim().length >= MIN_ADDRESS_QUERY_LENGTH;

  function selectAddress(address) {
    setAddress(address);
    router.dismissTo("/requests/new");
  }

  return (
    <Screen title={t(`searchTitle.${kind}`)} hasBackButton>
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
            onPress={() => selectAddress(currentAddress)}
          />
        )}
        <ListRow
          icon={MapPinned}
          title={t("chooseOnMap")}
          onPress={() => router.navigate(`/requests/new/map?waypoint=${waypoint}`)}
        />
        {isSearching ? (
          <SearchResults text={text} position={pickup ?? position} onSelect={selectAddress} />
        ) : (
          <RecentAddresses onSelect={selectAddress} />
        )}
      </View>
      <AppText variant="caption" tone="muted" centered>
        {t("attribution")}
      </AppText>
    </Screen>
  );
}
