import { useTranslation } from "react-i18next";

import { useCurrentTime } from "@/components/use-current-time";
import { useRegionFormats } from "@/components/use-region-formats";
import { formatRelativeTime } from "@/i18n/formats";

const UPDATE_INTERVAL_MS = 15_000;
const JUST_NOW_SECONDS = 60;

export function Timestamp({ value }) {
  const { formatDateTime } = useRegionFormats();
  return (
    <time className="caption" dateTime={value}>
      {formatDateTime(value)}
    </time>
  );
}

/** Shows how long ago `value` was, above its date and time. */
export function RelativeTimestamp({ value }) {
  const { t } = useTranslation();
  const ageSeconds = (useCurrentTime(UPDATE_INTERVAL_MS) - Date.parse(value)) / 1000;
  return (
    <span className="lines">
      {ageSeconds < JUST_NOW_SECONDS ? t("common.justNow") : formatRelativeTime(-ageSeconds)}
      <Timestamp value={value} />
    </span>
  );
}
