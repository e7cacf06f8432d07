import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { api } from "@/api/client";
import { useUploadFile } from "@/api/files";
import { refreshQueries } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";

/**
 * A mutation that uploads the local `photoUri` and submits it for review as a document of `type`.
 * `progress` runs from 0 to 1.
 */
export function useSubmitDocument(type) {
  const upload = useUploadFile();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function submitDocument({ photoUri, expiresAt }) {
    // A submission that failed after its upload reuses the stored file.
    const isUploaded = upload.isSuccess && upload.variables.uri === photoUri;
    const { url } = isUploaded
      ? upload.data
      : await upload.mutateAsync({ uri: photoUri, purpose: "document" });
    // The user discarded the photo during its upload. The server deletes unattached files.
    if (!isMounted.current) return null;
    return api.post("/provider/documents", { type, fileUrl: url, expiresAt });
  }

  const mutation = useMutation({ mutationFn: submitDocument, onSuccess: refreshProvider });
  return { ...mutation, progress: upload.progress };
}

export function useUpdateVehicle() {
  return useMutation({
    /** @param {import("./schema").VehicleUpdate} vehicle */
    mutationFn: (vehicle) => api.put("/provider/vehicle", vehicle),
    onSuccess: refreshProvider
  });
}

export function useSendMessagingCode() {
  return useMutation({
    mutationFn: ({ phone }) => api.post("/provider/messaging-number/code", { phone })
  });
}

export function useVerifyMessagingCode() {
  return useMutation({
    mutationFn: ({ phone, code }) => api.post("/provider/messaging-number/verify", { phone, code }),
    onSuccess: refreshProvider
  });
}

function refreshProvider() {
  return refreshQueries(queryKeys.provider);
}
