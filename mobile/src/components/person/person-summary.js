import BadgeCheck from "lucide-react-native/icons/badge-check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Row } from "@/components/row";
import { colors, iconSizes, spacing } from "@/design/tokens";

import { Avatar } from "./avatar";
import { RatingSummary } from "./rating-summary";

/** A person's photo, name and rating. `detail` follows the rating, and `trailing` ends the row. */
export function PersonSummary({ person, detail, isVerified, trailing }) {
  const { t } = useTranslation();

  return (
    <Row>
      <Avatar name={person.name} photoUrl={person.photoUrl} />
      <View style={styles.text}>
        <Row gap={spacing.xxs}>
          <AppText variant="strong" numberOfLines={1} style={styles.name}>
            {person.name}
          </AppText>
          {isVerified && (
            <View accessible accessibilityRole="image" accessibilityLabel={t("verified")}>
              <BadgeCheck color={colors.success} size={iconSizes.md} />
            </View>
          )}
        </Row>
        <View style={styles.details}>
          <RatingSummary ratingAvg={person.ratingAvg} ratingCount={person.ratingCount} />
          {Boolean(detail) && (
            <AppText variant="caption" tone="muted">
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  name: { flexShrink: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.xs }
});
