import { FileX } from "lucide-react";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLocation, useSearchParams } from "react-router";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Notice } from "@/components/notice";

import { findNextPendingDocument, listDocuments } from "./checklist";
import { DecisionButtons } from "./decision-buttons";
import { DocumentEvidence } from "./document-evidence";
import { DocumentPicker } from "./document-picker";
import { NextProviderButton } from "./next-provider-button";

/** Returns the linked document's id, or that of the first one with the list's status. */
function useInitialDocumentId(documents) {
  const { state } = useLocation();
  const [searchParams] = useSearchParams();
  const listStatus = searchParams.get("status") ?? "pending";
  const firstDocument = documents.find(({ status }) => status === listStatus) ?? documents[0];
  return state?.documentId ?? firstDocument?.id;
}

export function ProviderReview({ provider }) {
  const { t } = useTranslation();
  const footerRef = useRef(null);
  const documents = listDocuments(provider.checklist);
  // The selection is an id, so a refetch never substitutes a document that was not examined.
  const [documentId, setDocumentId] = useState(useInitialDocumentId(documents));
  const [decidedDocument, setDecidedDocument] = useState(null);
  const document = documents.find(({ id }) => id === documentId);
  const nextDocument = findNextPendingDocument(documents, documentId);
  const isPending = document?.status === "pending";
  const emptyKey = documentId ? "review.replaced" : "review.noDocuments";

  function selectDocument(id) {
    setDecidedDocument(null);
    setDocumentId(id);
  }

  function showNextDocument() {
    // The focused button can unmount, and shortcuts need the focus inside the drawer.
    footerRef.current.focus();
    selectDocument(nextDocument.id);
  }

  function handleDecision(result) {
    setDecidedDocument(result);
    if (nextDocument) setDocumentId(nextDocument.id);
  }

  return (
    <>
      <div className="drawer-body review">
        <DocumentPicker provider={provider} selectedId={documentId} onSelect={selectDocument} />
        {document ? (
          <DocumentEvidence key={documentId} provider={provider} document={document} />
        ) : (
          <EmptyState
            icon={FileX}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        )}
      </div>
      <footer ref={footerRef} className="drawer-footer actions" tabIndex={-1}>
        {decidedDocument && (
          <Notice key={`result-${decidedDocument.id}`} tone="success" takesFocus>
            {t(`review.decided.${decidedDocument.status}`, {
              document: t(`documentTypes.${decidedDocument.type}`)
            })}
          </Notice>
        )}
        <DecisionButtons
          key={documentId}
          documentId={documentId}
          document={document}
          onDecision={handleDecision}
        />
        {nextDocument && (
          <Button
            variant={isPending ? "secondary" : "primary"}
            shortcut="N"
            onClick={showNextDocument}
          >
            {t(isPending ? "review.skip" : "review.nextDocument")}
          </Button>
        )}
        {!nextDocument && !isPending && <NextProviderButton providerId={provider.userId} />}
      </footer>
    </>
  );
}
