import { screen } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { useForm, useWatch } from "react-hook-form";
import { Text } from "react-native";

import { PhotoField } from "@/components/photo/photo-field";
import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

jest.mock("expo-image-picker");

const PICKER_RESULT = { canceled: false, assets: [{ uri: "file:///photo.jpg" }] };

function PhotoForm() {
  const { control } = useForm({ defaultValues: { photoUrl: "/files/old" } });

  return (
    <>
      <PhotoField control={control} name="photoUrl" purpose="profile" label="Photo" />
      <Text>{useWatch({ control, name: "photoUrl" })}</Text>
    </>
  );
}

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
});

it.each(["Take a photo", "Open gallery"])("sets the uploaded URL after %j", async (buttonName) => {
  await renderScreen(<PhotoForm />);

  await pressButton(buttonName);

  expect(await screen.findByText("/files/uploaded")).toBeOnTheScreen();
});

it("keeps its value when the picker is cancelled", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await renderScreen(<PhotoForm />);

  await pressButton("Open gallery");

  expect(screen.getByText("/files/old")).toBeOnTheScreen();
});

it("links to settings when the camera permission is denied", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await renderScreen(<PhotoForm />);

  await pressButton("Take a photo");

  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

it("retries a failed upload without another pick", async () => {
  const uploadFile = jest.fn().mockRejectedValue(new Error("Connection reset"));
  await renderScreen(<PhotoForm />, { adapters: { uploadFile } });
  await pressButton("Open gallery");
  await screen.findByText(/can't reach Trato/);
  uploadFile.mockResolvedValue({ status: 201, body: '{"url": "/files/retried"}' });

  await pressButton("Try again");

  expect(await screen.findByText("/files/retried")).toBeOnTheScreen();
});
