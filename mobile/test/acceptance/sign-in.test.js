import { createReadStream } from "node:fs";
import path from "node:path";

import { screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { launchImageLibraryAsync } from "expo-image-picker";

import { enterText, pressButton } from "@test/interactions";
import { renderApp } from "@test/render";

import { createClient } from "./scenario";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn()
}));

const PHOTO_PATH = path.join(__dirname, "../../assets/favicon.png");

/** @type {import("@/adapters").UploadFileAdapter} */
const uploadFile = jest.fn(async ({ url, fileUri, fields, headers }) => {
  const form = { ...fields, file: createReadStream(fileUri) };
  const { status, data } = await axios.postForm(url, form, { headers, responseType: "text" });
  return { status, body: data };
});

async function signInWithNewPhone() {
  const server = createClient();
  const { phone } = await server.post("/test/phones");
  await renderApp({ user: null, adapters: { uploadFile } });

  await enterText("Phone number", phone);
  await pressButton("Send code");
  await screen.findByText("Enter your code");
  const { code } = await server.get("/test/codes", { params: { phone } });
  await enterText("6-digit code", code);
}

it("shows Profile setup after sign-in with a new phone number", async () => {
  await signInWithNewPhone();

  expect(await screen.findByLabelText("Your name")).toBeOnTheScreen();
});

it("loads Home with no history after Profile setup", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PHOTO_PATH }] });
  await signInWithNewPhone();

  await pressButton("Open gallery");
  await waitFor(() => expect(uploadFile).toHaveBeenCalled());
  await uploadFile.mock.results[0].value;
  await screen.findByText(/Show your face clearly/);
  await enterText("Your name", "Lucía Pereira");
  await pressButton("Continue");

  // Home shows this introduction only to a user who has no recent destination.
  expect(await screen.findByText(/Verified providers accept or counter/)).toBeOnTheScreen();
});
