import HandCoins from "lucide-react-native/icons/hand-coins";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { ListRow } from "@/components/list/list-row";
import { Row } from "@/components/row";
import { useFormats } from "@/components/use-formats";
import { colors, spacing } from "@/design/tokens";

const TERMS = ["base", "distance", "duration", "service", "weight", "rounding"];

/** @param {{quote: import("@/api/schema").Quote}} props */
export function PriceBreakdown({ quote }) {
  const { t } = useTranslation("newRequest");
  const { formatDistance, formatDuration, formatPrice } = useFormats();
  const trip = {
    distance: formatDistance(quote.distanceKm),
    duration: formatDuration(quote.durationMin)
  };

  return (
    <>
      <Card style={styles.card}>
        {TERMS.filter((term) => quote.priceBreakdown[term] !== 0).map((term) => (
          <Row key={term} accessible>
            <AppText tone="muted" style={styles.label}>
              {t(`breakdown.${term}`, trip)}
            </AppText>
            <AppText tone="muted">
              {formatPrice(quote.priceBreakdown[term], { hasFixedDecimals: true })}
            </AppText>
          </Row>
        ))}
        <Row accessible style={styles.total}>
          <AppText variant="strong" style={styles.label}>
            {t("referencePrice")}
          </AppText>
          <AppText variant="heading">{formatPrice(quote.referencePrice)}</AppText>
        </Row>
      </Card>
      <ListRow icon={HandCoins} tone="success" title={t("noFees")} subtitle={t("noFeesHint")} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  label: { flex: 1 },
  total: {
    marginTop: spacing.xxs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border
  }
});
