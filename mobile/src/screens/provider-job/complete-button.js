import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useIsUploading } from "@/api/files";
import { useJobProgress } from "@/api/jobs";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { AgreedPrice } from "@/components/job/agreed-price";
import { PhotoField } from "@/components/photo-field";
import { isShipment } from "@/components/services";
import { Sheet } from "@/components/sheet";
import { useServiceTranslation } from "@/components/use-service-translation";

const requiredProofSchema = z.object({ proofPhotoUrl: z.string("errors:proof_photo_required") });
const optionalProofSchema = z.object({ proofPhotoUrl: z.string().nullable() });

/** Asks first, because completion is final. For a shipment it also takes the proof photo. */
export function CompleteButton({ job }) {
  const { service, recipientName } = job.request;
  const { t } = useServiceTranslation(service, "providerJob", { keyPrefix: "complete" });
  const { completeJob } = useJobProgress(job.id);
  const isUploading = useIsUploading();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(service === "parcel" ? requiredProofSchema : optionalProofSchema),
    defaultValues: { proofPhotoUrl: null }
  });
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <Button label={t("open")} onPress={() => setIsSheetVisible(true)} />
      <Sheet
        visible={isSheetVisible}
        onClose={closeSheet}
        title={recipientName ? t("recipientTitle", { name: recipientName }) : t("title")}
      >
        {isShipment(job.request) && (
          <PhotoField
            control={control}
            name="proofPhotoUrl"
            purpose="proof"
            label={t("proof")}
            hint={t("proofHint")}
          />
        )}
        <AgreedPrice job={job} />
        <ErrorBanner error={completeJob.error} />
        <Button
          label={t("confirm")}
          loading={isUploading || completeJob.isPending}
          onPress={handleSubmit((completion) => completeJob.mutate(completion))}
        />
        <Button variant="secondary" label={t("keep")} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
