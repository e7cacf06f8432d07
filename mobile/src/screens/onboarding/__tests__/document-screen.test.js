import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { router } from "expo-router";
import { Linking } from "react-native";

import { queryClient } from "@/api/query-client";
import { createFakeCamera } from "@test/fake-adapters";
import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { pickDate } from "@test/pick-date";
import { renderApp } from "@test/render";
import { buildNewProvider } from "@test/verification-factories";

jest.mock("expo-image-picker");

const SUBMIT_ROUTE = "POST /provider/documents";
const CONSENT_BUTTON = "Agree and open the camera";

async function openDocument(type, { states, ...adapters } = {}) {
  fakeApi.on("GET /provider", buildNewProvider({ states }));
  fakeApi.on(SUBMIT_ROUTE, {});
  const view = await renderApp({ url: "/onboarding", adapters });
  await act(async () => router.push(`/onboarding/documents/${type}`));
  return view;
}

async function takePhoto(openButtonName = "Take a photo") {
  await pressButton(openButtonName);
  await pressButton("Take the photo");
}

async function submitDocument() {
  await pressButton("Send for review");
  await waitFor(() => expect(screen).toHavePathname("/onboarding"));
  return fakeApi.getRequests(SUBMIT_ROUTE).at(-1).body;
}

describe("a document", () => {
  it("is sent with its photo and expiry date", async () => {
    await openDocument("licence");
    await takePhoto();
    await pickDate("Expiry date", new Date(2041, 5, 30));

    const body = await submitDocument();

    expect(body).toEqual({ type: "licence", fileUrl: "/files/uploaded", expiresAt: "2041-06-30" });
  });

  it("is not sent without a required expiry date", async () => {
    await openDocument("licence");
    await takePhoto();

    await pressButton("Send for review");

    expect(await screen.findByText("Choose the expiry date.")).toBeOnTheScreen();
  });

  it("is sent with the gallery photo that replaced the first one", async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///gallery.jpg" }] });
    const { adapters } = await openDocument("id_front");
    await takePhoto();
    await pressButton("Open gallery");

    await submitDocument();

    expect(adapters.uploadFile.mock.calls).toMatchObject([
      [{ fileUri: "file:///gallery.jpg", fields: { purpose: "document" } }]
    ]);
  });

  it("keeps the expiry date of its rejected submission", async () => {
    await openDocument("licence", { states: { licence: "rejected" } });
    await takePhoto("Take a new photo");

    expect(await submitDocument()).toMatchObject({ expiresAt: "2040-03-15" });
  });

  it("keeps the photo when a retake is abandoned", async () => {
    await openDocument("id_front");
    await takePhoto();
    await pressButton("Retake");

    await pressButton("Back");

    expect(await screen.findByRole("button", { name: "Your photo" })).toBeOnTheScreen();
  });

  it("asks before it discards an unsent photo", async () => {
    await openDocument("id_front");
    await takePhoto();

    await pressButton("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  it.each(["insurance", "passport"])("redirects the unavailable type=%s", async (type) => {
    await openDocument(type);

    await waitFor(() => expect(screen).toHavePathname("/onboarding"));
  });
});

describe("the upload", () => {
  it("shows its progress", async () => {
    let finishUpload;
    const uploadFile = ({ onProgress }) => {
      onProgress(0.4);
      return new Promise((resolve) => (finishUpload = resolve));
    };
    await openDocument("id_front", { uploadFile });
    await takePhoto();

    await pressButton("Send for review");

    expect(await screen.findByText("Uploading… 40%")).toBeOnTheScreen();
    await act(async () => finishUpload({ status: 201, body: "{}" }));
  });

  it("is not submitted after the photo is discarded", async () => {
    let finishUpload;
    const uploadFile = () => new Promise((resolve) => (finishUpload = resolve));
    await openDocument("id_front", { uploadFile });
    await takePhoto();
    await pressButton("Send for review");
    await pressButton("Back");
    await pressButton("Discard");

    await act(async () => finishUpload({ status: 201, body: "{}" }));

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(fakeApi.getRequests(SUBMIT_ROUTE)).toEqual([]);
  });

  it("retries twice, then shows an error and keeps the photo", async () => {
    const uploadFile = jest.fn().mockRejectedValue(new Error("Connection reset"));
    await openDocument("id_front", { uploadFile });
    await takePhoto();

    await pressButton("Send for review");

    await screen.findByText(/can't reach Trato/);
    expect(uploadFile).toHaveBeenCalledTimes(3);
    expect(screen.getByRole("button", { name: "Your photo" })).toBeOnTheScreen();
  });

  it("is not repeated when only the submission failed", async () => {
    const { adapters } = await openDocument("id_front");
    await takePhoto();
    fakeApi.disconnect(SUBMIT_ROUTE);
    await pressButton("Send for review");
    await screen.findByText(/can't reach Trato/);
    fakeApi.on(SUBMIT_ROUTE, {});

    await submitDocument();

    expect(adapters.uploadFile).toHaveBeenCalledTimes(1);
  });
});

describe("the face capture", () => {
  it("does not ask for the camera before consent", async () => {
    const camera = createFakeCamera({ permission: "undetermined" });

    await openDocument("face", { camera });

    await screen.findByText(/biometric data/);
    expect(await camera.getPermission()).toBe("undetermined");
  });

  it("opens the front camera after consent", async () => {
    await openDocument("face", { camera: createFakeCamera({ permission: "undetermined" }) });

    await pressButton(CONSENT_BUTTON);

    expect(await screen.findByTestId("viewfinder")).toHaveProp("facing", "front");
  });

  it("never offers the gallery", async () => {
    await openDocument("face");
    await screen.findByRole("button", { name: CONSENT_BUTTON });
    expect(screen.queryByText("Open gallery")).toBeNull();

    await takePhoto(CONSENT_BUTTON);

    await screen.findByRole("button", { name: "Retake" });
    expect(screen.queryByText("Open gallery")).toBeNull();
  });

  it("explains a denied permission, and links to settings", async () => {
    await openDocument("face", { camera: createFakeCamera({ permission: "denied" }) });
    await pressButton(CONSENT_BUTTON);
    await screen.findByText(/can't go on without the camera/);

    await pressButton("Open settings");

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it("starts the camera on return from settings with the permission granted", async () => {
    const camera = createFakeCamera({ permission: "denied" });
    await openDocument("face", { camera });
    await pressButton(CONSENT_BUTTON);
    await pressButton("Open settings");

    focusManager.setFocused(false);
    camera.setPermission("granted");
    focusManager.setFocused(true);

    expect(await screen.findByTestId("viewfinder")).toBeOnTheScreen();
  });

  it("can restart a camera that failed to start", async () => {
    await openDocument("face");
    await pressButton(CONSENT_BUTTON);
    fireEvent(await screen.findByTestId("viewfinder"), "error");

    await pressButton("Try again");

    expect(await screen.findByTestId("viewfinder")).toBeOnTheScreen();
  });
});
