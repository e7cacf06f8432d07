import { useTranslation } from "react-i18next";
import { Link } from "react-router";

import { StatusPill } from "@/components/status-pill";

import { listDocuments } from "./checklist";

export function DocumentPicker({ provider, selectedId, onSelect }) {
  const { t } = useTranslation();
  const missingItems = provider.checklist.filter((item) => !item.submission && !item.current);
  return (
    <div className="document-picker">
      <div role="radiogroup" aria-label={t("documents.title")}>
        {listDocuments(provider.checklist).map(({ id, type, status }) => (
          <label key={id} className="radio-label split-row">
            <input
              type="radio"
              name="document"
              checked={id === selectedId}
              onChange={() => onSelect(id)}
            />
            {t(`documentTypes.${type}`)}
            <StatusPill kind="documentStatus" status={status} />
          </label>
        ))}
      </div>
      {missingItems.map(({ type }) => (
        <p key={type} className="split-row muted">
          {t(`documentTypes.${type}`)}
          <StatusPill kind="documentStatus" status="missing" />
        </p>
      ))}
      <Link className="split-row" to={`/providers/${provider.userId}`}>
        {t("review.openProvider")}
      </Link>
    </div>
  );
}
