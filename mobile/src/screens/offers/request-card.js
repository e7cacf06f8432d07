import TrendingUp from "lucide-react-native/icons/trending-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useConfig } from "@/api/config";
import { useRaisePrice } from "@/api/requests";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { PriceForm } from "@/components/price/price-form";
import { stepPrice } from "@/components/price/price-step";
import { RouteSummary } from "@/components/request/route-summary";
import { Row } from "@/components/row";
import { Sheet } from "@/components/sheet";
import { ShipmentPills } from "@/components/shipment/shipment-pills";
import { useFormats } from "@/components/use-formats";
import { spacing } from "@/design/tokens";

import { CancelRequestButton } from "./cancel-request-button";

/** The customer's route, load and price, with ways to raise the price and to cancel. */
export function RequestCard({ request }) {
  const { t } = useTranslation("offers");
  const { formatPrice } = useFormats();
  return (
    <Card style={styles.card}>
      <RouteSummary {...request} numberOfLines={1} />
      {Boolean(request.scheduledAt || request.weightKg) && (
        <Row wrap gap={spacing.xs}>
          <ShipmentPills request={request} />
        </Row>
      )}
      <Row wrap gap={spacing.xxs}>
        <View accessible style={styles.price}>
          <AppText variant="caption" tone="muted">
            {t("yourPrice")}
          </AppText>
          <AppText variant="price">{formatPrice(request.offeredPrice)}</AppText>
        </View>
        <Row wrap gap={spacing.xxs} style={styles.actions}>
          <CancelRequestButton requestId={request.id} />
          {request.offeredPrice < request.maxPrice && <RaisePriceButton request={request} />}
        </Row>
      </Row>
    </Card>
  );
}

function RaisePriceButton({ request }) {
  const { t } = useTranslation("offers", { keyPrefix: "raise" });
  const { currencyMinorDigits: minorDigits } = useConfig().data;
  const raisePrice = useRaisePrice(request.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const max = request.maxPrice;
  const min = Math.min(request.offeredPrice + 10 ** minorDigits, max);

  async function submitPrice(price) {
    await raisePrice.mutateAsync(price);
    setIsSheetVisible(false);
  }

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={TrendingUp}
        label={t("open")}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} title={t("title")}>
        <PriceForm
          label={t("label")}
          submitLabel={t("submit")}
          initialPrice={stepPrice(request.offeredPrice, 1, { min, max, minorDigits })}
          min={min}
          max={max}
          onSubmit={submitPrice}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm, paddingTop: spacing.xs },
  price: { flexGrow: 1 },
  actions: { flexShrink: 1 }
});
