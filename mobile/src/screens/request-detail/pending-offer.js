import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useWithdrawOffer } from "@/api/offers";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { ListRow } from "@/components/list/list-row";
import { useAnnouncement } from "@/components/use-announcement";
import { useFormats } from "@/components/use-formats";

/** @param {{ offer: import("@/api/schema").OfferSummary }} props */
export function PendingOffer({ offer }) {
  const { t } = useTranslation("requestDetail");
  const { formatPrice } = useFormats();
  const withdrawOffer = useWithdrawOffer(offer.requestId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t("pending.title", { price: formatPrice(offer.price) });
  useAnnouncement(title);

  return (
    <>
      <Card tone="warning">
        <ListRow icon={Hourglass} tone="warning" title={title} subtitle={t("pending.message")} />
      </Card>
      <Button
        variant="secondary"
        label={t("withdraw.open")}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t("withdraw.title")}
        confirmLabel={t("withdraw.confirm")}
        cancelLabel={t("withdraw.keep")}
        onConfirm={() => withdrawOffer.mutateAsync(offer.id)}
      />
    </>
  );
}
