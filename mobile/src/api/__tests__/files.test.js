import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import { AdaptersContext } from "@/adapters";
import { postFile, useUploadFile } from "@/api/files";
import { queryClient } from "@/api/query-client";
import { signIn, signOut } from "@/state/auth-store";
import { configureSecureStorage } from "@/state/secure-storage";
import { createFakeSecureStore } from "@test/fake-adapters";

function startUpload(uploadFile) {
  const { result } = renderHook(useUploadFile, {
    wrapper: ({ children }) => (
      <AdaptersContext value={{ uploadFile }}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </AdaptersContext>
    )
  });
  act(() => result.current.mutate({ uri: "file:///photo.heic", purpose: "profile" }));
  return result;
}

it("resolves to the file's url after a failed attempt", async () => {
  const uploadFile = jest
    .fn()
    .mockResolvedValueOnce({ status: 502, body: "Bad Gateway" })
    .mockResolvedValueOnce({ status: 201, body: '{"url": "/files/1"}' });

  const upload = startUpload(uploadFile);

  await waitFor(() => expect(upload.current.data).toEqual({ url: "/files/1" }));
});

it("fails after two retries", async () => {
  const uploadFile = jest.fn().mockRejectedValue(new Error("Connection lost"));

  const upload = startUpload(uploadFile);

  await waitFor(() => expect(upload.current.error?.code).toBe("network_error"));
  expect(uploadFile).toHaveBeenCalledTimes(3);
});

it("does not retry a file that the server refuses", async () => {
  const body = JSON.stringify({ error: { code: "invalid_image" } });
  const uploadFile = jest.fn().mockResolvedValue({ status: 422, body });

  const upload = startUpload(uploadFile);

  await waitFor(() => expect(upload.current.error?.code).toBe("invalid_image"));
  expect(uploadFile).toHaveBeenCalledTimes(1);
});

it("reports progress", async () => {
  const upload = startUpload(async ({ onProgress }) => {
    onProgress(0.4);
    return { status: 201, body: "{}" };
  });

  await waitFor(() => expect(upload.current.progress).toBe(0.4));
});

it.each([
  [59, false],
  [60, true]
])("%d s after the last progress, sets aborted=%s", (idleSeconds, expectedAborted) => {
  jest.useFakeTimers();
  const uploadFile = jest.fn(() => new Promise(() => {}));
  postFile(uploadFile, { uri: "file:///photo.jpg", purpose: "proof" });
  const [{ signal, onProgress }] = uploadFile.mock.lastCall;
  jest.advanceTimersByTime(50_000);

  onProgress(0.5);
  jest.advanceTimersByTime(idleSeconds * 1000);

  expect(signal.aborted).toBe(expectedAborted);
});

it("clears downloaded images on sign-out", async () => {
  const clearDiskCache = jest.spyOn(Image, "clearDiskCache");
  configureSecureStorage(createFakeSecureStore());
  await signIn({ token: "token-1", userId: "user-1" });

  await signOut();

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});
