import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Logo } from "@/components/logo";
import { Row } from "@/components/row";
import { spacing } from "@/design/tokens";

import { RouteIllustration } from "./route-illustration";

export function BrandHeader() {
  const { t } = useTranslation("signIn");

  return (
    <View style={styles.header}>
      <Row>
        <Logo size={44} />
        <AppText variant="title">Trato</AppText>
      </Row>
      <RouteIllustration />
      <AppText accessibilityRole="header" variant="title">
        {t("common:tagline")}
      </AppText>
      <AppText tone="muted">{t("description")}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, gap: spacing.xs, paddingVertical: spacing.xs }
});
