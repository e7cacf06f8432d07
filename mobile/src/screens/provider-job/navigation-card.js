import Check from "lucide-react-native/icons/check";
import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { listDestinations } from "@/components/job/job-route";
import { WaypointIcon } from "@/components/request/waypoint-icon";
import { Row } from "@/components/row";
import { colors, iconSizes, spacing } from "@/design/tokens";
import { setPassedStopCount, usePassedStopCount } from "@/state/ride-progress-store";

import { openNavigation } from "./open-navigation";

/** The next address, with a button that opens the maps app, between the ones before and after. */
export function NavigationCard({ job }) {
  const { t } = useTranslation("providerJob");
  const passedStopCount = usePassedStopCount(job.id);
  const [destination, ...laterDestinations] = listDestinations(job).slice(passedStopCount);

  return (
    <Card style={styles.card}>
      {passedStopCount > 0 && <PassedStop job={job} stopNumber={passedStopCount} />}
      <Row wrap gap={spacing.xs}>
        <WaypointIcon kind={destination.kind} />
        <AppText variant="label" tone="muted" style={styles.label}>
          {destination.kind === "stop"
            ? t("stops.name", { number: passedStopCount + 1 })
            : t(`common:waypoints.${destination.kind}`)}
        </AppText>
        <Button
          compact
          variant="secondary"
          tone="live"
          icon={Navigation}
          label={t("navigate")}
          accessibilityLabel={t("navigateTo", { address: destination.label })}
          onPress={() => openNavigation(destination)}
        />
      </Row>
      <AppText variant="heading">{destination.label}</AppText>
      {laterDestinations.map(({ kind, label }, index) => (
        <Row key={index} gap={spacing.xs}>
          <WaypointIcon kind={kind} />
          <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.address}>
            {t("stops.then", { address: label })}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

function PassedStop({ job, stopNumber }) {
  const { t } = useTranslation("providerJob", { keyPrefix: "stops" });
  return (
    <Row gap={spacing.xs} style={styles.passedStop}>
      <Check color={colors.success} size={iconSizes.sm} />
      <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.address}>
        {job.request.stops[stopNumber - 1].label}
      </AppText>
      <Button
        variant="text"
        label={t("undo")}
        onPress={() => setPassedStopCount(job.id, stopNumber - 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  label: { flexGrow: 1 },
  address: { flex: 1 },
  passedStop: { marginVertical: -spacing.xs }
});
