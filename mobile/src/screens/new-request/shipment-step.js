import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";

import { useIsUploading } from "@/api/files";
import { Button } from "@/components/button";
import { FormTextField } from "@/components/form/form-text-field";
import { Screen } from "@/components/layout/screen";
import { PhotoField } from "@/components/photo/photo-field";
import { useServiceTranslation } from "@/components/request/use-service-translation";
import { useRequestDraftStore } from "@/state/request-draft-store";

import { getShipmentValues, updateShipment, useServiceForm } from "./draft";
import { RequestSteps, useOpenNextStep } from "./request-steps";
import { ScheduleField } from "./schedule-field";
import { deliverySchema, loadSchema } from "./shipment-schema";
import { SizeField } from "./size-field";
import { WeightField } from "./weight-field";

export function ShipmentStep() {
  const service = useRequestDraftStore((draft) => draft.service);
  const { t } = useServiceTranslation(service, "shipment");
  const { hasLoad, isSchedulable } = useServiceForm();
  const openNextStep = useOpenNextStep("shipment");
  const isUploading = useIsUploading();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(hasLoad ? loadSchema : deliverySchema),
    defaultValues: getShipmentValues()
  });

  // The draft follows every edit, so that going back a step loses nothing.
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => updateShipment(values) }),
    [subscribe]
  );

  return (
    <Screen
      title={t("title")}
      hasBackButton
      offlineMessage={t("newRequest:offline")}
      footer={
        <Button
          label={t("common:continue")}
          loading={isUploading}
          onPress={handleSubmit(openNextStep)}
        />
      }
    >
      <RequestSteps currentStep="shipment" />
      {isSchedulable && <ScheduleField control={control} />}
      {hasLoad && (
        <>
          <SizeField control={control} service={service} />
          <WeightField control={control} />
        </>
      )}
      <FormTextField
        control={control}
        name="recipientName"
        label={t("recipient.label")}
        hint={t("recipient.hint")}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <PhotoField
        control={control}
        name="photoUrl"
        purpose="shipment"
        label={t("photo.label")}
        hint={t("photo.hint")}
      />
    </Screen>
  );
}
