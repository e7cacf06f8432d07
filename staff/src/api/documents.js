import { useMutation } from "@tanstack/react-query";

import { api } from "@/api/client";
import { usePagedQuery } from "@/api/use-paged-query";

/** @import { DocumentDetail, StaffDocument } from "@trato/mobile/src/api/schema" */
/** @import { PagedQuery } from "@/api/use-paged-query" */

// A provider's documents share one table row, so the default page size would fill only three.
const DOCUMENT_PAGE_SIZE = 100;

/** @returns {PagedQuery<StaffDocument>} */
export function useDocuments(status) {
  return usePagedQuery("/staff/documents", { status, limit: DOCUMENT_PAGE_SIZE });
}

export function useApproveDocument(documentId) {
  return useMutation({
    /** @returns {Promise<DocumentDetail>} */
    mutationFn: () => api.post(`/staff/documents/${documentId}/approve`)
  });
}

export function useRejectDocument(documentId) {
  return useMutation({
    /** @returns {Promise<DocumentDetail>} */
    mutationFn: (reason) => api.post(`/staff/documents/${documentId}/reject`, { reason })
  });
}
