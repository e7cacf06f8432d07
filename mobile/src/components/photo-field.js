import { Image } from "expo-image";
import { CameraType } from "expo-image-picker";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useUploadFile } from "@/api/files";
import { colors, radii, spacing, tones } from "@/design/tokens";

import { AppText } from "./app-text";
import { Button } from "./button";
import { CameraDeniedBanner } from "./camera-denied-banner";
import { ErrorBanner } from "./error-banner";
import { FieldMessage } from "./field-message";
import { RemoteImage } from "./remote-image";
import { Row } from "./row";
import { UploadProgress } from "./upload-progress";
import { usePhotoPicker } from "./use-photo-picker";

const PROFILE_PICKER_OPTIONS = {
  allowsEditing: true,
  aspect: [1, 1],
  cameraType: CameraType.front
};

/**
 * A react-hook-form field whose value is the URL of a photo from the camera or the gallery,
 * uploaded for `purpose`. The value is null from the pick until the upload succeeds.
 */
export function PhotoField({ control, name, purpose, label, hint }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const upload = useUploadFile();
  const isProfilePhoto = purpose === "profile";
  const { takePhoto, choosePhoto, isCameraDenied } = usePhotoPicker({
    onPick: uploadPhoto,
    options: isProfilePhoto ? PROFILE_PICKER_OPTIONS : {}
  });

  function uploadPhoto(uri) {
    field.onChange(null);
    upload.mutate({ uri, purpose }, { onSuccess: ({ url }) => field.onChange(url) });
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <Row gap={spacing.md}>
        <PhotoPreview
          url={field.value}
          localUri={upload.variables?.uri}
          isRound={isProfilePhoto}
          isUploading={upload.isPending}
        />
        <View style={styles.actions}>
          <Button
            variant="secondary"
            compact
            icon={Camera}
            label={t("photo.take")}
            onPress={takePhoto}
          />
          <Button
            variant="secondary"
            compact
            icon={Images}
            label={t("photo.choose")}
            onPress={choosePhoto}
          />
        </View>
      </Row>
      {upload.isPending ? (
        <UploadProgress fraction={upload.progress} />
      ) : (
        <FieldMessage error={fieldState.error && t(fieldState.error.message)} hint={hint} />
      )}
      <ErrorBanner error={upload.error} onRetry={() => uploadPhoto(upload.variables.uri)} />
      {isCameraDenied && <CameraDeniedBanner />}
    </View>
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
  field: { gap: spacing.xs },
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
