import { useIsMutating, useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useMemo, useState } from "react";

import { useAdapters } from "@/adapters";
import { createConnectionError, createResponseError } from "@/api/api-error";
import { getBaseUrl } from "@/api/base-url";
import { buildAuthHeaders } from "@/api/client";
import { shouldRetry } from "@/api/query-client";
import { handleRejectedToken, subscribeToSignOut, useAuthStore } from "@/state/auth-store";

// Measured from the last progress, so that a slow connection can finish a photo.
const UPLOAD_IDLE_TIMEOUT_MS = 60_000;
const UPLOAD_MUTATION_KEY = ["uploadFile"];

/** Thrown by the upload adapter for a local photo that is missing or cannot be decoded. */
export class UnreadablePhotoError extends Error {
  name = "UnreadablePhotoError";
  code = "photo_unreadable";
}

// Files are private to a session, and the image cache does not check the token again.
subscribeToSignOut(() => {
  Image.clearMemoryCache();
  Image.clearDiskCache();
});

/** A mutation that takes `{uri, purpose}` and retries twice. `progress` runs from 0 to 1. */
export function useUploadFile() {
  const { uploadFile } = useAdapters();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: ({ uri, purpose }) => {
      setProgress(0);
      return postFile(uploadFile, { uri, purpose, onProgress: setProgress });
    },
    retry: shouldRetry
  });
  return { ...mutation, progress };
}

/** Whether any `useUploadFile` mutation is pending. */
export function useIsUploading() {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}

/** Returns the authenticated image source for a file's `url`, or null without one. */
export function useFileSource(url) {
  const token = useAuthStore((state) => state.token);
  return useMemo(
    () => (url && token ? { uri: getBaseUrl() + url, headers: buildAuthHeaders(token) } : null),
    [url, token]
  );
}

/**
 * @param {import("@/adapters").UploadFileAdapter} uploadFile
 * @returns {Promise<import("./schema").UploadedFile>}
 */
export async function postFile(uploadFile, { uri, purpose, onProgress = () => {} }) {
  const { token } = useAuthStore.getState();
  const { status, body } = await uploadWithTimeout(uploadFile, {
    url: `${getBaseUrl()}/files`,
    fileUri: uri,
    fields: { purpose },
    headers: buildAuthHeaders(token),
    onProgress
  });
  const data = parseJsonBody(body);
  if (status === 401) await handleRejectedToken(token);
  if (status >= 300 || data === null) throw createResponseError({ status, data });
  return data;
}

async function uploadWithTimeout(uploadFile, { onProgress, ...options }) {
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), UPLOAD_IDLE_TIMEOUT_MS);
  let timer = startTimer();

  function handleProgress(fraction) {
    clearTimeout(timer);
    timer = startTimer();
    onProgress(fraction);
  }

  try {
    return await uploadFile({ ...options, signal: controller.signal, onProgress: handleProgress });
  } catch (error) {
    if (error instanceof UnreadablePhotoError) throw error;
    throw createConnectionError({ isTimeout: controller.signal.aborted, message: error.message });
  } finally {
    clearTimeout(timer);
  }
}

/** Returns null for a `body` that is not JSON, such as a proxy's error page. */
function parseJsonBody(body) {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}
