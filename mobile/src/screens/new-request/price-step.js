import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useIsOffline } from "@/api/connection-status";
import { useCreateRequest } from "@/api/requests";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ErrorBanner } from "@/components/error-banner";
import { QueryScreen } from "@/components/layout/query-screen";
import { Screen } from "@/components/layout/screen";
import { PriceInput } from "@/components/price/price-input";
import { usePriceForm } from "@/components/price/use-price-form";
import { RouteSummary } from "@/components/request/route-summary";
import { Row } from "@/components/row";
import { ShipmentPills } from "@/components/shipment/shipment-pills";
import { useFormats } from "@/components/use-formats";
import { spacing } from "@/design/tokens";
import {
  clearRequestDraft,
  updateRequestDraft,
  useRequestDraftStore
} from "@/state/request-draft-store";

import { useDraftQuote } from "./draft";
import { PriceBreakdown } from "./price-breakdown";
import { RequestSteps } from "./request-steps";
import { useDoubleTapGuard } from "./use-double-tap-guard";

export function PriceStep() {
  return (
    <QueryScreen query={useDraftQuote()}>
      {(quote) => <OfferedPriceForm quote={quote} />}
    </QueryScreen>
  );
}

function OfferedPriceForm({ quote }) {
  const { t } = useTranslation("newRequest");
  const { formatPrice } = useFormats();
  const draft = useRequestDraftStore();
  const createRequest = useCreateRequest();
  const isOffline = useIsOffline();
  // "Post request" appears at the position of the previous step's "Continue".
  const isDoubleTapPossible = useDoubleTapGuard();
  const { minPrice, maxPrice, referencePrice } = quote;
  const { handleSubmit, inputProps } = usePriceForm({
    initialPrice: draft.offeredPrice ?? referencePrice,
    min: minPrice,
    max: maxPrice
  });
  const submitForm = handleSubmit(({ price }) =>
    createRequest.mutate(
      {
        ...draft,
        recipientName: draft.recipientName.trim() || null,
        offeredPrice: price
      },
      { onSuccess: reportIgnoredChanges }
    )
  );
  const createdRequestId = createRequest.data?.id;

  useEffect(() => {
    if (!createdRequestId) return;
    router.replace(`/requests/${createdRequestId}`);
    // The form still shows the draft during the transition, so it is cleared on unmount.
    return clearRequestDraft;
  }, [createdRequestId]);

  /** After a lost response, the server answers a retry with the request that it already has. */
  function reportIgnoredChanges(request, { offeredPrice }) {
    if (request.offeredPrice !== offeredPrice || request.referencePrice !== referencePrice) {
      toast.warning(t("alreadyPosted", { price: formatPrice(request.offeredPrice) }));
    }
  }

  function handlePriceChange(offeredPrice) {
    inputProps.onChange(offeredPrice);
    updateRequestDraft({ offeredPrice });
  }

  return (
    <Screen
      title={t("priceTitle")}
      hasBackButton
      offlineMessage={t("offline")}
      footer={
        <>
          {!isOffline && <ErrorBanner error={createRequest.error} onRetry={submitForm} />}
          <Button
            label={t("post")}
            disabled={isOffline || isDoubleTapPossible}
            loading={createRequest.isPending || createRequest.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <RequestSteps currentStep="price" />
      <PriceInput label={t("yourPrice")} {...inputProps} onChange={handlePriceChange} />
      <Card>
        <RouteSummary pickup={draft.pickup} stops={draft.stops} dropoff={draft.dropoff} />
        {draft.weightKg !== null && (
          <Row wrap gap={spacing.xs}>
            <ShipmentPills request={draft} />
          </Row>
        )}
      </Card>
      <PriceBreakdown quote={quote} />
    </Screen>
  );
}
