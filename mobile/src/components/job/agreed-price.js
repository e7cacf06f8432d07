import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useServiceTranslation } from "@/components/request/use-service-translation";
import { Row } from "@/components/row";
import { useFormats } from "@/components/use-formats";

export function AgreedPrice({ job }) {
  const { t } = useServiceTranslation(job.request.service, "job");
  const { formatPrice } = useFormats();
  return (
    <Row accessible>
      <View style={styles.text}>
        <AppText variant="label">{t("agreedPrice")}</AppText>
        <AppText variant="caption" tone="muted">
          {t(`payment.${getPaymentKey(job)}`)}
        </AppText>
      </View>
      <AppText variant="price">{formatPrice(job.agreedPrice)}</AppText>
    </Row>
  );
}

function getPaymentKey(job) {
  if (job.status === "cancelled") return "cancelled";
  return job.outcome ? "failed" : job.role;
}

const styles = StyleSheet.create({
  text: { flex: 1 }
});
