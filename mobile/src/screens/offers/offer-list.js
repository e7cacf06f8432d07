import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useOffers } from "@/api/offers";
import { Chip } from "@/components/chip";
import { useBottomInset } from "@/components/layout/use-bottom-inset";
import { ListSeparator } from "@/components/list/list-separator";
import { RecyclingList } from "@/components/list/recycling-list";
import { NotificationPermissionBanner } from "@/components/permissions/notification-permission-banner";
import { QueryState } from "@/components/query-state";
import { Row } from "@/components/row";
import { useAnnouncement } from "@/components/use-announcement";
import { spacing } from "@/design/tokens";

import { OfferCard } from "./offer-card";
import { RejectOfferSheet } from "./reject-offer-sheet";
import { RequestCard } from "./request-card";
import { SORT_KEYS, useOfferOrder } from "./use-offer-order";
import { WaitingState } from "./waiting-state";

export function OfferList({ request, acceptingOfferId, onAccept }) {
  const { t } = useTranslation("offers");
  const offersQuery = useOffers(request.id);
  const [offerToReject, setOfferToReject] = useState(null);
  const { offers, sortKey, sortOffers } = useOfferOrder(offersQuery.data);
  const bottomInset = useBottomInset();

  const pendingOffers = offers.filter(({ status }) => status === "pending");
  useAnnouncement(
    pendingOffers.length > 0 ? t("offerCount", { count: pendingOffers.length }) : null
  );

  const header = (
    <View style={styles.header}>
      <RequestCard request={request} />
      {offers.length === 0 ? (
        <NotificationPermissionBanner role="customer" />
      ) : (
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
    <>
      <RecyclingList
        data={offers}
        keyExtractor={(offer) => offer.id}
        renderItem={({ item: offer }) => (
          <OfferCard
            offer={offer}
            request={request}
            isPrimary={offer.id === pendingOffers[0]?.id}
            acceptingOfferId={acceptingOfferId}
            onAccept={() => onAccept(offer.id)}
            onReject={() => setOfferToReject(offer)}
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
        contentContainerStyle={{ ...styles.content, paddingBottom: bottomInset + spacing.md }}
      />
      {offerToReject && (
        <RejectOfferSheet
          requestId={request.id}
          offer={offerToReject}
          onClose={() => setOfferToReject(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.xxs },
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
  sortChip: { flexGrow: 1, paddingHorizontal: spacing.xs }
});
