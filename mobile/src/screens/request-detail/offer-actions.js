import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useConfig } from "@/api/config";
import { useCreateOffer } from "@/api/offers";
import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { PriceForm } from "@/components/price-form";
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
  const { mutateAsync: createOffer, isPending } = useCreateOffer(request.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const counteroffers = listCounteroffers(request, config.currencyMinorDigits);

  return (
    <>
      {request.myOffer?.status === "rejected" && (
        <Banner message={t("rejected", { price: formatPrice(request.myOffer.price) })} />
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
            disabled={isPending}
            onPress={() => createOffer(price)}
            style={styles.option}
          />
        ))}
        <IconButton
          icon={Pencil}
          label={t("counteroffer.open")}
          disabled={isPending}
          onPress={() => setIsSheetVisible(true)}
          style={styles.option}
        />
      </Row>
      <Button
        label={t("accept", { price: formatPrice(request.offeredPrice) })}
        disabled={isPending}
        onPress={() => createOffer(request.offeredPrice)}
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
          onSubmit={createOffer}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, borderRadius: radii.sm }
});
