import { CameraType } from "expo-image-picker";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUploadFile } from "@/api/files";
import { ErrorBanner } from "@/components/error-banner";
import { FieldMessage } from "@/components/form/field-message";

import { PhotoInput } from "./photo-input";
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
  const picker = usePhotoPicker({
    onPick: uploadPhoto,
    options: isProfilePhoto ? PROFILE_PICKER_OPTIONS : {}
  });

  function uploadPhoto(uri) {
    field.onChange(null);
    upload.mutate({ uri, purpose }, { onSuccess: ({ url }) => field.onChange(url) });
  }

  return (
    <PhotoInput
      label={label}
      picker={picker}
      url={field.value}
      localUri={upload.variables?.uri}
      isRound={isProfilePhoto}
      isUploading={upload.isPending}
    >
      {upload.isPending ? (
        <UploadProgress fraction={upload.progress} />
      ) : (
        <FieldMessage error={fieldState.error && t(fieldState.error.message)} hint={hint} />
      )}
      <ErrorBanner error={upload.error} onRetry={() => uploadPhoto(upload.variables.uri)} />
    </PhotoInput>
  );
}
