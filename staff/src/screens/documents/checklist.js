/** @import { ChecklistItem, DocumentDetail } from "@trato/mobile/src/api/schema" */

/**
 * Returns every document, with a renewal ahead of the document that it would replace.
 *
 * @param {ChecklistItem[]} checklist
 * @returns {DocumentDetail[]}
 */
export function listDocuments(checklist) {
  return checklist.flatMap(({ submission, current }) => [submission, current]).filter(Boolean);
}

/** Returns the first pending document after `documentId`, wrapping around at the end. */
export function findNextPendingDocument(documents, documentId) {
  const index = documents.findIndex(({ id }) => id === documentId);
  return [...documents.slice(index + 1), ...documents].find(
    ({ id, status }) => status === "pending" && id !== documentId
  );
}
