/** Creates an account through the screens, with a real upload. Mock expo-image-picker first. */
import { screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";

import { createFakeCamera } from "@test/fake-adapters";
import { enterText, pressButton } from "@test/interactions";
import { renderApp } from "@test/render";

import { createClient } from "./scenario";
import { PHOTO_PATH, uploadFile } from "./upload-file";

export async function signInWithNewPhone() {
  const camera = createFakeCamera({ takePhoto: async () => PHOTO_PATH });
  await renderApp({ user: null, adapters: { uploadFile, camera } });
  await confirmNewPhone();
}

/** Enters an unused number, then the code that the server sends to it. */
export async function confirmNewPhone() {
  const server = createClient();
  const { phone } = await server.post("/test/phones");
  await enterText("Phone number", phone);
  await pressButton("Send code");
  await screen.findByText("Enter your code");
  const { code } = await server.get("/test/codes", { params: { phone } });
  await enterText("6-digit code", code);
}

export async function completeProfileSetup() {
  await fillPhotoField();
  await enterText("Your name", "Lucía Pereira");
  await pressButton("Continue");
}

/** Chooses a gallery photo for the photo field on screen, and waits for its upload. */
export async function fillPhotoField() {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PHOTO_PATH }] });
  uploadFile.mockClear();
  await pressButton("Open gallery");
  await waitFor(() => expect(uploadFile).toHaveBeenCalled());
  await uploadFile.mock.results[0].value;
  await waitFor(() => expect(screen.queryByText(/^Uploading/)).toBeNull());
}
