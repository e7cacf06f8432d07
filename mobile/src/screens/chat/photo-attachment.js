import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { CameraDeniedBanner } from "@/components/permissions/camera-denied-banner";
import { ExpandableImage } from "@/components/photo/expandable-image";
import { usePhotoPicker } from "@/components/photo/use-photo-picker";
import { Row } from "@/components/row";
import { spacing } from "@/design/tokens";

/** Inline, not in a sheet: iOS cannot present the picker while a modal is closing. */
export function PhotoSources({ onPick }) {
  const { t } = useTranslation("common", { keyPrefix: "photo" });
  const { takePhoto, choosePhoto, isCameraDenied } = usePhotoPicker({ onPick });

  return (
    <>
      {isCameraDenied && <CameraDeniedBanner />}
      <Row wrap gap={spacing.xs}>
        <Button
          compact
          variant="secondary"
          icon={Camera}
          label={t("take")}
          onPress={takePhoto}
          style={styles.source}
        />
        <Button
          compact
          variant="secondary"
          icon={Images}
          label={t("choose")}
          onPress={choosePhoto}
          style={styles.source}
        />
      </Row>
    </>
  );
}

export function AttachedPhoto({ uri, onRemove }) {
  const { t } = useTranslation("chat", { keyPrefix: "photo" });
  return (
    <Row>
      <ExpandableImage localUri={uri} label={t("attached")} style={styles.photo} />
      <IconButton icon={X} label={t("remove")} onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({
  source: { flexGrow: 1 },
  photo: { width: 72, height: 72 }
});
