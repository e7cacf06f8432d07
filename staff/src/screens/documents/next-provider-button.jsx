import { useTranslation } from "react-i18next";
import { useNavigate } from "react-router";

import { useDocuments } from "@/api/documents";
import { Button } from "@/components/button";

/** Opens the longest-waiting provider other than `providerId`, or the queue if there is none. */
export function NextProviderButton({ providerId }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const nextDocument = useDocuments("pending").data?.find((item) => item.providerId !== providerId);
  const path = nextDocument ? `/documents/${nextDocument.providerId}` : "/documents";
  return (
    <Button variant="primary" shortcut="N" onClick={() => navigate(path)}>
      {t(nextDocument ? "review.nextProvider" : "review.backToQueue")}
    </Button>
  );
}
