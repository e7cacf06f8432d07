import dayjs from "dayjs";
import Images from "lucide-react-native/icons/images";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useSubmitDocument } from "@/api/verification";
import { Button } from "@/components/button";
import { DateField } from "@/components/form/date-field";
import { FieldMessage } from "@/components/form/field-message";
import { EditScreen } from "@/components/layout/edit-screen";
import { UploadProgress } from "@/components/photo/upload-progress";
import { Row } from "@/components/row";
import { spacing } from "@/design/tokens";

import { DocumentPhoto } from "./document-photo";

/** Previews the photo, asks for the expiry date where there is one, and sends both. */
export function ReviewStep({ item, title, shape, form, photoUri, onOpenCamera, onOpenGallery }) {
  const { t } = useTranslation("onboarding");
  const submitDocument = useSubmitDocument(item.type);
  const sourceButtonProps = {
    variant: "secondary",
    compact: true,
    disabled: submitDocument.isPending,
    style: styles.sourceButton
  };

  return (
    <EditScreen
      title={title}
      form={form}
      mutation={submitDocument}
      submitLabel={t("review.send")}
      successMessage={t("review.sent")}
      footerContent={
        submitDocument.isPending && <UploadProgress fraction={submitDocument.progress} />
      }
    >
      {item.requiresExpiryDate && (
        <DateField
          control={form.control}
          name="expiresAt"
          label={t("review.expiryDate")}
          placeholder={t("review.chooseDate")}
          hint={t("review.expiryHint")}
          minimumDate={dayjs().startOf("day").toDate()}
        />
      )}
      <DocumentPhoto shape={shape} localUri={photoUri} label={t("review.photo")} />
      <Row wrap gap={spacing.xs}>
        <Button
          {...sourceButtonProps}
          icon={RotateCcw}
          label={t("review.retake")}
          onPress={onOpenCamera}
        />
        {onOpenGallery && (
          <Button
            {...sourceButtonProps}
            icon={Images}
            label={t("common:photo.choose")}
            onPress={onOpenGallery}
          />
        )}
      </Row>
      <FieldMessage
        centered
        hint={t(shape === "face" ? "review.faceHint" : "review.documentHint")}
      />
    </EditScreen>
  );
}

const styles = StyleSheet.create({
  sourceButton: { flexGrow: 1 }
});
