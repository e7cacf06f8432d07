import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useProviderCredentials } from "@/api/offers";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Screen } from "@/components/layout/screen";
import { MenuCard } from "@/components/list/menu-card";
import { Avatar } from "@/components/person/avatar";
import { RatingSummary } from "@/components/person/rating-summary";
import { VehicleSummary } from "@/components/person/vehicle-summary";
import { ExpandableImage } from "@/components/photo/expandable-image";
import { QueryState } from "@/components/query-state";
import { BlockUserRow } from "@/components/trust/block-user-row";
import { spacing } from "@/design/tokens";
import { formatWeight } from "@/i18n/formats";

import { PassedChecks } from "./passed-checks";
import { RecentRatings } from "./recent-ratings";

export function ProviderCredentialsScreen({ offerId }) {
  const { t } = useTranslation("trust");
  return (
    <Screen hasBackButton title={t("credentials.title")}>
      <QueryState query={useProviderCredentials(offerId)}>
        {(provider) => <Credentials provider={provider} />}
      </QueryState>
    </Screen>
  );
}

/** @param {{ provider: import("@/api/schema").ProviderCredentials }} props */
function Credentials({ provider }) {
  const { t } = useTranslation("trust");
  const { vehicle } = provider;
  const facts = [
    t("job:tripCount", { count: provider.tripCount }),
    t("credentials.since", { year: dayjs(provider.providerSince).year() })
  ];

  return (
    <>
      <View style={styles.identity}>
        <Avatar name={provider.name} photoUrl={provider.photoUrl} size={112} />
        <AppText variant="title" centered>
          {provider.name}
        </AppText>
        <RatingSummary ratingAvg={provider.ratingAvg} ratingCount={provider.ratingCount} />
        <AppText variant="caption" tone="muted" centered>
          {facts.join(" · ")}
        </AppText>
      </View>
      <Section title={t("credentials.checksTitle")}>
        <PassedChecks documentTypes={provider.passedChecks} />
      </Section>
      <Section title={t("credentials.vehicleTitle")}>
        {vehicle.photoUrl && (
          <ExpandableImage
            url={vehicle.photoUrl}
            label={t("credentials.vehiclePhoto")}
            style={styles.vehiclePhoto}
          />
        )}
        <VehicleSummary vehicle={vehicle} />
        <AppText variant="caption" tone="muted">
          {t("credentials.capacity", { weight: formatWeight(vehicle.capacityKg) })}
        </AppText>
      </Section>
      <Section title={t("credentials.ratingsTitle")}>
        <RecentRatings ratings={provider.recentRatings} />
      </Section>
      <MenuCard>
        <BlockUserRow person={provider} />
      </MenuCard>
    </>
  );
}

function Section({ title, children }) {
  return (
    <Card>
      <AppText accessibilityRole="header" variant="strong">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.xxs },
  vehiclePhoto: { height: 160 }
});
