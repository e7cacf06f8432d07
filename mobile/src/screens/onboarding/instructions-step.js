import Camera from "lucide-react-native/icons/camera";
import EyeOff from "lucide-react-native/icons/eye-off";
import Images from "lucide-react-native/icons/images";
import Scan from "lucide-react-native/icons/scan";
import ScanFace from "lucide-react-native/icons/scan-face";
import Sun from "lucide-react-native/icons/sun";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { FieldMessage } from "@/components/form/field-message";
import { IconCircle } from "@/components/icon-circle";
import { Screen } from "@/components/layout/screen";
import { Row } from "@/components/row";

import { DocumentIllustration } from "./document-illustration";
import { DocumentPhoto } from "./document-photo";
import { describeItemStatus } from "./item-status";

const DOCUMENT_NOTES = [
  { icon: Scan, textKey: "tips.corners" },
  { icon: Sun, textKey: "tips.light" },
  { icon: EyeOff, textKey: "tips.privacy" }
];

const FACE_NOTES = [
  { icon: ScanFace, textKey: "consent.purpose" },
  { icon: EyeOff, textKey: "consent.privacy" },
  { icon: Trash, textKey: "consent.retention" }
];

/** Shows the item's status and what to photograph. For the face, it also asks for consent. */
export function InstructionsStep({ item, title, shape, onOpenCamera, onOpenGallery }) {
  const { t } = useTranslation("onboarding");
  const isFace = shape === "face";
  const sentFileUrl = (item.submission ?? item.current)?.fileUrl;
  // A document that needs nothing can still be replaced, but that is not the screen's purpose.
  const variant = item.state === "pending" || item.state === "approved" ? "secondary" : "primary";

  const footer = isFace ? (
    <>
      <FieldMessage hint={t("consent.statement")} />
      <Button variant={variant} label={t("consent.agree")} onPress={onOpenCamera} />
    </>
  ) : (
    <>
      <Button
        variant={variant}
        icon={Camera}
        label={t(sentFileUrl ? "takeNewPhoto" : "common:photo.take")}
        onPress={onOpenCamera}
      />
      <Button
        variant="text"
        icon={Images}
        label={t("common:photo.choose")}
        onPress={onOpenGallery}
      />
    </>
  );

  return (
    <Screen title={title} hasBackButton footer={footer}>
      {item.state !== "missing" && <Banner {...describeItemStatus(item)} />}
      {sentFileUrl ? (
        <DocumentPhoto shape={shape} url={sentFileUrl} label={t("review.sentPhoto")} />
      ) : (
        <DocumentIllustration shape={shape} />
      )}
      <AppText variant="strong">{t(`items.${item.type}.instructions`)}</AppText>
      {(isFace ? FACE_NOTES : DOCUMENT_NOTES).map(({ icon, textKey }) => (
        <Row key={textKey}>
          <IconCircle icon={icon} size={32} />
          <AppText tone="muted" style={styles.note}>
            {t(textKey)}
          </AppText>
        </Row>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1 }
});
