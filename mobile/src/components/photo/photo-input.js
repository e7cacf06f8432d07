import { Image } from "expo-image";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Field } from "@/components/form/field";
import { CameraDeniedBanner } from "@/components/permissions/camera-denied-banner";
import { Row } from "@/components/row";
import { colors, radii, spacing, tones } from "@/design/tokens";

import { RemoteImage } from "./remote-image";

/**
 * A preview of the photo at `localUri` or `url`, beside the buttons of a `picker` from
 * `usePhotoPicker`. `children` are the messages below it.
 */
export function PhotoInput({ label, picker, children, ...previewProps }) {
  const { t } = useTranslation();

  return (
    <Field label={label}>
      <Row gap={spacing.md}>
        <PhotoPreview {...previewProps} />
        <View style={styles.actions}>
          <Button
            variant="secondary"
            compact
            icon={Camera}
            label={t("photo.take")}
            onPress={picker.takePhoto}
          />
          <Button
            variant="secondary"
            compact
            icon={Images}
            label={t("photo.choose")}
            onPress={picker.choosePhoto}
          />
        </View>
      </Row>
      {children}
      {picker.isCameraDenied && <CameraDeniedBanner />}
    </Field>
  );
}

function PhotoPreview({ url, localUri, isRound, isUploading }) {
  return (
    <View aria-hidden style={[styles.preview, isRound && styles.round]}>
      <Camera color={colors.accent} size={32} />
      {localUri && <Image source={{ uri: localUri }} style={StyleSheet.absoluteFill} />}
      {!localUri && url && <RemoteImage url={url} style={StyleSheet.absoluteFill} />}
      {isUploading && (
        <ActivityIndicator color={colors.text} style={[StyleSheet.absoluteFill, styles.progress]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, gap: spacing.xs },
  preview: {
    width: 96,
    height: 96,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.md,
    backgroundColor: tones.accent.fill
  },
  round: { borderRadius: radii.full },
  progress: { backgroundColor: colors.backdrop }
});
