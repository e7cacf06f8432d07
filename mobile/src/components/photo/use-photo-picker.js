import * as ImagePicker from "expo-image-picker";
import { usePathname } from "expo-router";
import { useState } from "react";

import { clearPick, savePick } from "@/state/interrupted-pick-store";

import { useRecoveredPhoto } from "./interrupted-pick";

/**
 * Opens the system camera or gallery, and passes the photo's local URI to `onPick`.
 *
 * @param {{ onPick: (uri: string) => void, options?: ImagePicker.ImagePickerOptions }} params
 */
export function usePhotoPicker({ onPick, options = {} }) {
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const pathname = usePathname();
  useRecoveredPhoto(onPick);

  async function pickPhoto(launchPicker) {
    await savePick(pathname);
    const result = await launchPicker(options).finally(clearPick);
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
