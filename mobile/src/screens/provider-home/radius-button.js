import Radar from "lucide-react-native/icons/radar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { useUpdateProvider } from "@/api/provider";
import { Chip } from "@/components/chip";
import { ErrorBanner } from "@/components/error-banner";
import { Row } from "@/components/row";
import { Sheet } from "@/components/sheet";
import { LIMITED_FONT_SCALE, spacing } from "@/design/tokens";

const RADIUS_OPTIONS_KM = [1, 2, 3, 5, 10, 15, 20, 30, 50];

export function RadiusButton({ provider }) {
  const { t } = useTranslation("providerHome", { keyPrefix: "radius" });
  const updateProvider = useUpdateProvider();
  const isTextLarge = useWindowDimensions().fontScale > LIMITED_FONT_SCALE;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const settings = updateProvider.isPending ? updateProvider.variables : provider;

  function selectRadius(radiusKm) {
    updateProvider.mutate({ services: provider.services, radiusKm }, { onSuccess: closeSheet });
  }

  return (
    <>
      <Chip
        icon={isTextLarge ? undefined : Radar}
        label={t("value", { radiusKm: provider.radiusKm })}
        accessibilityLabel={t("label", { radiusKm: provider.radiusKm })}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet visible={isSheetVisible} onClose={closeSheet} title={t("title")}>
        <Row wrap gap={spacing.xs}>
          {RADIUS_OPTIONS_KM.map((radiusKm) => (
            <Chip
              key={radiusKm}
              label={t("value", { radiusKm })}
              selected={radiusKm === settings.radiusKm}
              busy={updateProvider.isPending}
              onPress={() => selectRadius(radiusKm)}
              style={styles.option}
            />
          ))}
        </Row>
        <ErrorBanner error={updateProvider.error} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, minWidth: "30%" }
});
