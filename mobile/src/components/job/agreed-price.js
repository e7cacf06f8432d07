import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Row } from "@/components/row";
import { useFormats } from "@/components/use-formats";

export function AgreedPrice({ job }) {
  const { t } = useTranslation("job");
  const { formatPrice } = useFormats();
  return (
    <Row accessible>
      <View style={styles.text}>
        <AppText variant="label">{t("agreedPrice")}</AppText>
        <AppText variant="caption" tone="muted">
          {t(`payment.${job.role}`)}
        </AppText>
      </View>
      <AppText variant="price">{formatPrice(job.agreedPrice)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 }
});
