import * as ImagePicker from "expo-image-picker";
import { useState } from "react";

/**
 * Opens the system camera or gallery, and passes the photo's local URI to `onPick`.
 *
 * @param {{ onPick: (uri: string) => void, options?: ImagePicker.ImagePickerOptions }} params
 */
export function usePhotoPicker({ onPick, options = {} }) {
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickPhoto(launchPicker) {
    const result = await launchPicker(options);
    if (!result.canceled) onPick(result.assets[0].uri);
  }

  async function takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    setIsCameraDenied(!granted);
    if (granted) await pickPhoto(ImagePicker.launchCameraAsync);
  }

  return {
    takePhoto,
    choosePhoto: () => pickPhoto(ImagePicker.launchImageLibraryAsync),
    isCameraDenied
  };
}
