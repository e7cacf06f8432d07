import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOffline } from "@/api/connection-status";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ChatButton } from "@/components/chat-button";
import { VehicleSummary } from "@/components/person/vehicle-summary";
import { Row } from "@/components/row";
import { StatusPill } from "@/components/status-pill";
import { ProviderLink } from "@/components/trust/provider-link";
import { useFormats } from "@/components/use-formats";
import { MIN_TOUCH_SIZE, spacing } from "@/design/tokens";

/**
 * @param {object} props
 * @param {import("@/api/schema").OfferDetail} props.offer
 * @param {import("@/api/schema").RequestDetail} props.request
 * @param {boolean} props.isPrimary Whether its Accept is the screen's one gradient button.
 * @param {string | null} props.acceptingOfferId The offer whose acceptance is in flight.
 */
export function OfferCard({ offer, request, isPrimary, acceptingOfferId, onAccept, onReject }) {
  const { t } = useTranslation("offers");
  const { formatPrice, formatDuration } = useFormats();
  const { provider } = offer;
  const price = formatPrice(offer.price);
  const isAccepting = acceptingOfferId !== null;
  const isOffline = useIsOffline();

  return (
    <Card style={styles.card}>
      <Row wrap gap={spacing.xs}>
        <View style={styles.price}>
          <AppText variant="price" tone={offer.status === "pending" ? "default" : "muted"}>
            {price}
          </AppText>
          <PriceDifference amount={offer.price - request.offeredPrice} />
        </View>
        {!request.scheduledAt && (
          <StatusPill
            tone="live"
            icon={Clock}
            label={t("eta", { duration: formatDuration(offer.etaMin) })}
          />
        )}
      </Row>
      <ProviderLink provider={provider} offerId={offer.id} />
      <VehicleSummary vehicle={offer.vehicle} />
      <Row wrap gap={spacing.xs} style={styles.actions}>
        {offer.status === "pending" ? (
          <>
            <ChatButton threadId={offer.threadId} name={provider.name} />
            <Button
              compact
              variant="secondary"
              tone="muted"
              label={t("reject")}
              accessibilityLabel={t("rejectLabel", { name: provider.name })}
              disabled={isOffline || isAccepting}
              onPress={onReject}
              style={styles.rejectButton}
            />
            <Button
              compact
              variant={isPrimary ? "primary" : "secondary"}
              tone={isPrimary ? undefined : "live"}
              label={t("accept")}
              accessibilityLabel={t("acceptLabel", { name: provider.name, price })}
              disabled={isOffline || (isAccepting && acceptingOfferId !== offer.id)}
              onPress={onAccept}
              style={styles.acceptButton}
            />
          </>
        ) : (
          <StatusPill label={t(`status.${offer.status}`)} />
        )}
      </Row>
    </Card>
  );
}

function PriceDifference({ amount }) {
  const { t } = useTranslation("offers", { keyPrefix: "difference" });
  const { formatPrice } = useFormats();
  const direction = amount > 0 ? "above" : "below";
  return (
    <AppText variant="caption" tone={amount > 0 ? "warning" : "success"}>
      {amount === 0 ? t("none") : t(direction, { amount: formatPrice(Math.abs(amount)) })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  price: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexGrow: 1,
    flexBasis: "55%",
    alignItems: "baseline",
    columnGap: spacing.xs
  },
  // A card keeps its height when a status replaces its buttons.
  actions: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  rejectButton: { flexGrow: 1, flexShrink: 1 },
  acceptButton: { flexGrow: 4, flexShrink: 1 }
});
