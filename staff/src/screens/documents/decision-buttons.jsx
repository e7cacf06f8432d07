import { Check, X } from "lucide-react";
import { useTranslation } from "react-i18next";

import { useApproveDocument, useRejectDocument } from "@/api/documents";
import { useFile } from "@/api/files";
import { Button } from "@/components/button";
import { ErrorNotice } from "@/components/notice";
import { ReasonAction } from "@/components/reason-action";

const REASONS_BY_TYPE = {
  id_front: ["blurred", "cropped", "wrongDocument", "nameMismatch"],
  id_back: ["blurred", "cropped", "wrongDocument"],
  face: ["blurred", "faceCovered", "faceMismatch", "profilePhotoMismatch"],
  criminal_record: ["blurred", "cropped", "wrongDocument", "nameMismatch", "dateMismatch"],
  licence: ["blurred", "cropped", "wrongDocument", "nameMismatch", "dateMismatch"],
  inspection: ["blurred", "cropped", "wrongDocument", "plateMismatch", "dateMismatch"],
  insurance: ["blurred", "cropped", "wrongDocument", "plateMismatch", "dateMismatch"]
};

/** `document` is undefined once the provider has replaced the document with `documentId`. */
export function DecisionButtons({ documentId, document, onDecision }) {
  const { t } = useTranslation();
  const approveDocument = useApproveDocument(documentId);
  const rejectDocument = useRejectDocument(documentId);
  const isImageLoaded = useFile(document?.fileUrl).isSuccess;
  const isPending = document?.status === "pending";
  return (
    <>
      <ErrorNotice error={approveDocument.error} takesFocus />
      <ReasonAction
        textKey="review.reject"
        subject={document && t(`documentTypes.${document.type}`)}
        suggestions={REASONS_BY_TYPE[document?.type]?.map((key) => t(`review.reasons.${key}`))}
        variant="danger"
        icon={X}
        shortcut="R"
        mutation={rejectDocument}
        isAvailable={isPending}
        onSuccess={onDecision}
      />
      {isPending && (
        <Button
          variant="primary"
          icon={Check}
          shortcut="A"
          isBusy={approveDocument.isPending}
          isDisabled={!isImageLoaded}
          onClick={() => approveDocument.mutate(undefined, { onSuccess: onDecision })}
        >
          {t("review.approve")}
        </Button>
      )}
    </>
  );
}
