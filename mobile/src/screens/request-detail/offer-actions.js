import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useConfig } from "@/api/config";
import { useIsOffline } from "@/api/connection-status";
import { useCreateOffer } from "@/api/offers";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { IconButton } from "@/components/icon-button";
import { PriceForm } from "@/components/price/price-form";
import { Row } from "@/components/row";
import { Sheet } from "@/components/sheet";
import { useFormats } from "@/components/use-formats";
import { radii, spacing } from "@/design/tokens";

import { listCounteroffers } from "./counteroffers";

/** Accepts the customer's price, or counters with one tap or a typed amount. */
export function OfferActions({ request }) {
  const { t } = useTranslation("requestDetail");
  const { formatPrice } = useFormats();
  const { data: config } = useConfig();
  const createOffer = useCreateOffer(request.id);
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const counteroffers = listCounteroffers(request, config.currencyMinorDigits);
  const isDisabled = isOffline || createOffer.isPending;

  /** A refusal can replace this component, so it is rethrown for the button's toast. */
  async function sendOffer(price) {
    try {
      await createOffer.mutateAsync(price);
    } catch (error) {
      if (!error.isTransient) throw error;
    }
  }

  return (
    <>
      {createOffer.error?.isTransient && !isOffline && (
        <ErrorBanner error={createOffer.error} onRetry={() => sendOffer(createOffer.variables)} />
      )}
      <AppText variant="label" tone="muted">
        {t("counteroffer.title")}
      </AppText>
      <Row wrap gap={spacing.xs}>
        {counteroffers.map(({ percentage, price }) => (
          <Button
            key={percentage}
            compact
            variant="secondary"
            label={formatPrice(price)}
            accessibilityLabel={t("counteroffer.preset", { price: formatPrice(price), percentage })}
            disabled={isDisabled}
            onPress={() => sendOffer(price)}
            style={styles.option}
          />
        ))}
        <IconButton
          icon={Pencil}
          label={t("counteroffer.open")}
          disabled={isDisabled}
          onPress={() => setIsSheetVisible(true)}
          style={styles.option}
        />
      </Row>
      <Button
        label={t("accept", { price: formatPrice(request.offeredPrice) })}
        disabled={isDisabled}
        onPress={() => sendOffer(request.offeredPrice)}
      />
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t("counteroffer.title")}
      >
        <PriceForm
          label={t("counteroffer.label")}
          submitLabel={t("counteroffer.submit")}
          initialPrice={counteroffers[0]?.price ?? request.offeredPrice}
          min={request.minPrice}
          max={request.maxPrice}
          onSubmit={createOffer.mutateAsync}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, borderRadius: radii.sm }
});
