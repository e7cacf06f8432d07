import { formatDuration } from "./formats";
import { i18n } from "./index";

function formatWait(seconds) {
  return seconds < 60 ? `${seconds} s` : formatDuration(Math.ceil(seconds / 60));
}

/**
 * Returns the user's words for the `code` of an ApiError, or a general text for any other error.
 * A text can interpolate the error's `details`, and `wait` for its Retry-After delay.
 */
export function getErrorMessage({ code, details = {}, retryAfterSeconds }) {
  return i18n.t([`errors:${code}`, "errors:unknown_error"], {
    count: details.attemptsLeft,
    replace: { ...details, wait: formatWait(retryAfterSeconds ?? details.retryAfterSeconds ?? 60) }
  });
}
