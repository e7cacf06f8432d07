import { zodResolver } from "@hookform/resolvers/zod";
import { Redirect } from "expo-router";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { usePhotoPicker } from "@/components/photo/use-photo-picker";

import { CameraStep } from "./camera-step";
import { InstructionsStep } from "./instructions-step";
import { ItemScreen } from "./item-screen";
import { ReviewStep } from "./review-step";

// The shape of what is photographed selects the illustration, the framing guide and the camera.
const SHAPES = {
  id_front: "card",
  id_back: "card",
  licence: "card",
  criminal_record: "page",
  insurance: "page",
  inspection: "page",
  face: "face"
};

const documentSchema = z.object({ photoUri: z.string() });
const expiringDocumentSchema = documentSchema.extend({
  expiresAt: z.string({ message: "onboarding:review.expiryRequired" })
});

export function DocumentScreen({ type }) {
  if (!Object.hasOwn(SHAPES, type)) return <Redirect href="/onboarding" />;
  return <ItemScreen type={type}>{({ item }) => <DocumentSteps item={item} />}</ItemScreen>;
}

/** Holds the form, so that the photo and the expiry date outlive a retake. */
function DocumentSteps({ item }) {
  const { t } = useTranslation("onboarding");
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(item.requiresExpiryDate ? expiringDocumentSchema : documentSchema),
    defaultValues: { photoUri: null, expiresAt: item.submission?.expiresAt ?? null }
  });
  const photoUri = useWatch({ control: form.control, name: "photoUri" });
  const { choosePhoto } = usePhotoPicker({ onPick: selectPhoto });
  // The photo is always the first change to the form.
  const hasPhoto = form.formState.isDirty;
  const title = t(`items.${item.type}.name`);
  const shape = SHAPES[item.type];

  function selectPhoto(uri) {
    form.setValue("photoUri", uri, { shouldDirty: true });
    setIsCameraOpen(false);
  }

  if (isCameraOpen) {
    return (
      <CameraStep
        title={title}
        shape={shape}
        onCapture={selectPhoto}
        onClose={() => setIsCameraOpen(false)}
      />
    );
  }

  const stepProps = {
    item,
    title,
    shape,
    onOpenCamera: () => setIsCameraOpen(true),
    // A face from the gallery would not show that its owner is holding the phone.
    onOpenGallery: shape === "face" ? undefined : choosePhoto
  };
  if (!hasPhoto) return <InstructionsStep {...stepProps} />;
  // The key clears the error of a failed submission when the photo changes.
  return <ReviewStep key={photoUri} {...stepProps} form={form} photoUri={photoUri} />;
}
