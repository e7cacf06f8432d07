import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useOffers, useRejectOffer } from "@/api/offers";
import { Chip } from "@/components/chip";
import { ListSeparator } from "@/components/list-separator";
import { NotificationPermissionBanner } from "@/components/notification-permission-banner";
import { QueryState } from "@/components/query-state";
import { Row } from "@/components/row";
import { useAnnouncement } from "@/components/use-announcement";
import { spacing } from "@/design/tokens";

import { OfferCard } from "./offer-card";
import { RequestCard } from "./request-card";
import { SORT_KEYS, useOfferOrder } from "./use-offer-order";
import { WaitingState } from "./waiting-state";

export function OfferList({ request, acceptingOfferId, onAccept }) {
  const { t } = useTranslation("offers");
  const offersQuery = useOffers(request.id);
  const rejectOffer = useRejectOffer(request.id);
  const { offers, sortKey, sortOffers } = useOfferOrder(offersQuery.data);

  const pendingCount = offers.filter(({ status }) => status === "pending").length;
  useAnnouncement(pendingCount > 0 ? t("offerCount", { count: pendingCount }) : null);

  const header = (
    <View style={styles.header}>
      <RequestCard request={request} />
      <NotificationPermissionBanner role="customer" />
      {offers.length > 0 && (
        <Row wrap gap={spacing.xs}>
          {SORT_KEYS.map((key) => (
            <Chip
              key={key}
              label={t(`sort.${key}`)}
              selected={key === sortKey}
              onPress={() => sortOffers(key)}
              style={styles.sortChip}
            />
          ))}
        </Row>
      )}
    </View>
  );

  return (
    <FlashList
      data={offers}
      keyExtractor={(offer) => offer.id}
      renderItem={({ item: offer }) => (
        <OfferCard
          offer={offer}
          request={request}
          acceptingOfferId={acceptingOfferId}
          onAccept={() => onAccept(offer.id)}
          onReject={() => rejectOffer.mutateAsync(offer.id)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={offersQuery}>{() => <WaitingState request={request} />}</QueryState>
      }
      ItemSeparatorComponent={ListSeparator}
      // Otherwise the list scrolls to follow its first card when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  sortChip: { flexGrow: 1, paddingHorizontal: spacing.xs }
});
