import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { IconCircle } from "@/components/icon-circle";
import { ExpandableImage } from "@/components/photo/expandable-image";
import { SERVICE_ICONS } from "@/components/request/services";
import { spacing } from "@/design/tokens";

import { useLoadLabel } from "./shipment-pills";

/** The photo, load and recipient of `request`. It renders nothing if it has none of them. */
export function ShipmentCard({ request }) {
  const { t } = useTranslation("shipment");
  const { service, sizeClass, photoUrl, recipientName } = request;
  const loadLabel = useLoadLabel(request);
  if (!loadLabel && !photoUrl && !recipientName) return null;

  return (
    <Card style={styles.card}>
      {photoUrl ? (
        <ExpandableImage url={photoUrl} label={t("photo.open")} style={styles.photo} />
      ) : (
        <IconCircle icon={SERVICE_ICONS[service]} />
      )}
      <View style={styles.text}>
        <AppText variant="strong">{loadLabel || t(`common:services.${service}`)}</AppText>
        {Boolean(sizeClass) && (
          <AppText variant="caption" tone="muted">
            {t(`sizeExamples.${sizeClass}`, { context: service })}
          </AppText>
        )}
        {Boolean(recipientName) && (
          <AppText>{t("recipient.summary", { name: recipientName })}</AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.sm },
  photo: { width: 64, height: 64 },
  text: { flex: 1 }
});
