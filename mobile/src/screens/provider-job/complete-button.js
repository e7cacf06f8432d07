import { useState } from "react";
import { useController, useForm } from "react-hook-form";

import { Button } from "@/components/button";
import { FieldMessage } from "@/components/form/field-message";
import { AgreedPrice } from "@/components/job/agreed-price";
import { PhotoInput } from "@/components/photo/photo-input";
import { usePhotoPicker } from "@/components/photo/use-photo-picker";
import { isShipment } from "@/components/request/services";
import { useServiceTranslation } from "@/components/request/use-service-translation";
import { Sheet } from "@/components/sheet";
import { getErrorMessage } from "@/i18n/error-messages";
import { completeJob } from "@/outbox/job-progress";

/** Asks first, because completion is final. For a shipment it also takes the proof photo. */
export function CompleteButton({ job, disabled }) {
  const { service, recipientName } = job.request;
  const { t } = useServiceTranslation(service, "providerJob", { keyPrefix: "complete" });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { control, handleSubmit } = useForm({ defaultValues: { photoUri: null } });
  const { field, fieldState } = useController({
    control,
    name: "photoUri",
    rules: { required: service === "parcel" }
  });
  const picker = usePhotoPicker({ onPick: attachPhoto });
  const closeSheet = () => setIsSheetVisible(false);

  function attachPhoto(uri) {
    field.onChange(uri);
    // The sheet is closed when the photo arrives after a restart.
    setIsSheetVisible(true);
  }

  return (
    <>
      <Button label={t("open")} disabled={disabled} onPress={() => setIsSheetVisible(true)} />
      <Sheet
        visible={isSheetVisible}
        onClose={closeSheet}
        title={recipientName ? t("recipientTitle", { name: recipientName }) : t("title")}
      >
        {isShipment(job.request) && (
          <PhotoInput label={t("proof")} picker={picker} localUri={field.value}>
            <FieldMessage
              error={fieldState.invalid && getErrorMessage({ code: "proof_photo_required" })}
              hint={t("proofHint")}
            />
          </PhotoInput>
        )}
        <AgreedPrice job={job} />
        <Button
          label={t("confirm")}
          onPress={handleSubmit((completion) => completeJob(job.id, completion))}
        />
        <Button variant="secondary" label={t("keep")} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
