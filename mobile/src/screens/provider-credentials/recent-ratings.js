import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { STAR_COUNTS, StarIcon } from "@/components/person/star-icon";
import { Row } from "@/components/row";
import { colors, spacing } from "@/design/tokens";
import { formatDate } from "@/i18n/formats";

/** @param {{ ratings: import("@/api/schema").AnonymousRating[] }} props */
export function RecentRatings({ ratings }) {
  const { t } = useTranslation();
  if (ratings.length === 0) return <AppText tone="muted">{t("noRatings")}</AppText>;

  return ratings.map(({ stars, comment, createdAt }) => (
    <View key={createdAt} style={styles.rating}>
      <Row style={styles.header}>
        <Row accessible accessibilityLabel={t("rate:stars", { count: stars })} gap={2}>
          {STAR_COUNTS.map((count) => (
            <StarIcon key={count} isFilled={count <= stars} />
          ))}
        </Row>
        <AppText variant="caption" tone="muted">
          {formatDate(createdAt, "month")}
        </AppText>
      </Row>
      {Boolean(comment) && <AppText>{comment}</AppText>}
    </View>
  ));
}

const styles = StyleSheet.create({
  rating: {
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border
  },
  header: { justifyContent: "space-between" }
});
