import { useTranslation } from "react-i18next";
import { useSearchParams } from "react-router";

/** Returns the URL's `status` parameter if it is one of `statuses`, and otherwise the first. */
export function useStatusFilter(statuses) {
  const [searchParams] = useSearchParams();
  return statuses.find((status) => status === searchParams.get("status")) ?? statuses[0];
}

export function StatusFilter({ statuses, getLabel }) {
  const { t } = useTranslation();
  const [, setSearchParams] = useSearchParams();
  const selectedStatus = useStatusFilter(statuses);
  return (
    <div className="segments" role="radiogroup" aria-label={t("common.status")}>
      {statuses.map((status) => (
        <label key={status} className="radio-label">
          <input
            type="radio"
            name="status"
            checked={status === selectedStatus}
            onChange={() => setSearchParams({ status }, { replace: true, flushSync: true })}
          />
          {getLabel(status)}
        </label>
      ))}
    </div>
  );
}
