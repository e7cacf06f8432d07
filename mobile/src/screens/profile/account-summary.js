import { StyleSheet, View } from "react-native";

import { useConfig } from "@/api/config";
import { AppText } from "@/components/app-text";
import { Avatar } from "@/components/person/avatar";
import { RatingSummary } from "@/components/person/rating-summary";
import { Row } from "@/components/row";
import { spacing } from "@/design/tokens";
import { formatPhone } from "@/i18n/phone";

/** @param {{account: import("@/api/schema").Account}} props */
export function AccountSummary({ account }) {
  const { country } = useConfig().data;

  return (
    <Row gap={spacing.md} style={styles.summary}>
      <Avatar name={account.name} photoUrl={account.photoUrl} size={80} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {account.name}
        </AppText>
        <AppText tone="muted">{formatPhone(account.phone, country)}</AppText>
        <RatingSummary ratingAvg={account.ratingAvg} ratingCount={account.ratingCount} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.xs },
  text: { flex: 1, gap: 2 }
});
