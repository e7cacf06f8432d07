import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { listDestinations } from "@/components/job/job-route";
import { Row } from "@/components/row";

import { openNavigation } from "./open-navigation";

/** The addresses still to be reached, each with a button that opens the maps app. */
export function NavigationCard({ job }) {
  const { t } = useTranslation("providerJob");
  return (
    <Card>
      {listDestinations(job).map((destination, index) => (
        <Row key={index} wrap>
          <View style={styles.address}>
            <AppText variant="caption" tone="muted">
              {t(`common:waypoints.${destination.kind}`)}
            </AppText>
            <AppText variant="strong">{destination.label}</AppText>
          </View>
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
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  address: { flexGrow: 1, flexShrink: 1, flexBasis: 100 }
});
