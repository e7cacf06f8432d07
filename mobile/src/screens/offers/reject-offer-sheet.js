import { useTranslation } from "react-i18next";

import { useRejectOffer } from "@/api/offers";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { useFormats } from "@/components/use-formats";

/** Asks before rejecting `offer`, because the customer cannot undo a rejection. */
export function RejectOfferSheet({ requestId, offer, onClose }) {
  const { t } = useTranslation("offers", { keyPrefix: "rejection" });
  const { formatPrice } = useFormats();
  const rejectOffer = useRejectOffer(requestId);

  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      title={t("title", { price: formatPrice(offer.price), name: offer.provider.name })}
      message={t("message")}
      confirmLabel={t("confirm")}
      cancelLabel={t("keep")}
      onConfirm={() => rejectOffer.mutateAsync(offer.id)}
    />
  );
}
