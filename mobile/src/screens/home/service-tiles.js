import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { IconCircle } from "@/components/icon-circle";
import { SERVICE_ICONS, SERVICES } from "@/components/request/services";
import { spacing } from "@/design/tokens";

// The window width that fits the longest word of four tiles in one row, at the default text size.
const MIN_SINGLE_ROW_WIDTH = 360;
const MIN_HALF_TILE_WIDTH = 110;

export function ServiceTiles({ onSelect }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH * fontScale;
  const tileStyle = isSingleRow
    ? styles.quarterTile
    : [styles.halfTile, { minWidth: MIN_HALF_TILE_WIDTH * fontScale }];

  return (
    <View style={styles.tiles}>
      {SERVICES.map((service) => (
        <Card
          key={service}
          accessibilityHint={t(`serviceDescriptions.${service}`)}
          onPress={() => onSelect(service)}
          style={[styles.tile, tileStyle]}
        >
          <IconCircle icon={SERVICE_ICONS[service]} size={isSingleRow ? 44 : 36} />
          <AppText variant="label" centered={isSingleRow} style={styles.label}>
            {t(`services.${service}`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  tile: { flexGrow: 1, alignItems: "center", padding: spacing.xs },
  quarterTile: { flexBasis: "20%", gap: spacing.xxs, paddingHorizontal: 0 },
  halfTile: { flexBasis: "40%", flexDirection: "row", gap: spacing.xs },
  label: { flexShrink: 1 }
});
