import { router } from "expo-router";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Search from "lucide-react-native/icons/search";
import { useTranslation } from "react-i18next";

import { useMe } from "@/api/account";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { MapScreen } from "@/components/layout/map-screen";
import { Logo } from "@/components/logo";
import { LocationPermissionBanner } from "@/components/permissions/location-permission-banner";
import { MIN_TOUCH_SIZE } from "@/design/tokens";
import { useCurrentPosition } from "@/location/use-current-position";
import { startRequestDraft } from "@/state/request-draft-store";

import { OpenWorkList } from "./open-work-list";
import { RecentDestinations } from "./recent-destinations";
import { ServiceTiles } from "./service-tiles";

export function HomeScreen() {
  const { t } = useTranslation("home");
  const firstName = useMe().data?.name.split(" ")[0];
  const { data: position, dataUpdatedAt, refetch: refreshPosition } = useCurrentPosition();

  return (
    <MapScreen
      hasTabBar
      mapProps={{ center: position, ownPosition: position, cameraKey: dataUpdatedAt }}
      headerLeading={<Logo size={MIN_TOUCH_SIZE} />}
      headerAction={
        position && (
          <IconButton floating icon={LocateFixed} label={t("recenter")} onPress={refreshPosition} />
        )
      }
    >
      <AppText accessibilityRole="header" variant="title" numberOfLines={1}>
        {t("greeting", { name: firstName })}
      </AppText>
      <Button icon={Search} label={t("whereTo")} onPress={searchDestination} />
      <OpenWorkList />
      <ServiceTiles onSelect={(service) => startRequest({ service })} />
      <LocationPermissionBanner message={t("common:pickupNeedsLocation")} />
      <RecentDestinations onSelect={(dropoff) => startRequest({ service: "ride", dropoff })} />
    </MapScreen>
  );
}

function searchDestination() {
  startRequestDraft({ service: "ride" });
  router.navigate("/requests/new/address?waypoint=dropoff");
}

function startRequest(fields) {
  startRequestDraft(fields);
  router.navigate("/requests/new");
}
