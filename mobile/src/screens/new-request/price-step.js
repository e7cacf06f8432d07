import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useEffect } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { z } from "zod/v3";

import { useIsOffline } from "@/api/connection-status";
import { useCreateRequest } from "@/api/requests";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ErrorBanner } from "@/components/error-banner";
import { PriceInput } from "@/components/price-input";
import { QueryScreen } from "@/components/query-screen";
import { RouteSummary } from "@/components/route-summary";
import { Row } from "@/components/row";
import { Screen } from "@/components/screen";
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
  const { minPrice, maxPrice, referencePrice } = quote;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ offeredPrice: z.number().min(minPrice).max(maxPrice) })),
    defaultValues: { offeredPrice: draft.offeredPrice ?? referencePrice }
  });
  const { field, fieldState } = useController({ control, name: "offeredPrice" });
  const submitForm = handleSubmit(({ offeredPrice }) =>
    createRequest.mutate(
      {
        ...draft,
        recipientName: draft.recipientName.trim() || null,
        offeredPrice
      },
      { onSuccess: reportIgnoredChanges }
    )
  );
  const rangeMessage = t("common:priceRange", {
    min: formatPrice(minPrice),
    max: formatPrice(maxPrice)
  });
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
    field.onChange(offeredPrice);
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
            disabled={isOffline}
            loading={createRequest.isPending || createRequest.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <RequestSteps currentStep="price" />
      <PriceInput
        label={t("yourPrice")}
        value={field.value}
        onChange={handlePriceChange}
        min={minPrice}
        max={maxPrice}
        hint={rangeMessage}
        error={fieldState.invalid && rangeMessage}
      />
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
