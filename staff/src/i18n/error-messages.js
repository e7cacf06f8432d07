import { formatRelativeTime } from "./formats";
import { i18n } from "./index";

const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** Returns the reviewer's words for an ApiError. `details.status` selects a variant of the text. */
export function getErrorMessage({ code, details = {}, retryAfterSeconds }) {
  const retryTime = formatRelativeTime(retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS);
  return i18n.t([`errors.${code}`, "errors.unknown_error"], {
    context: details.status,
    count: details.attemptsLeft,
    replace: { ...details, retryTime }
  });
}
