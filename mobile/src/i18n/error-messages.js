import { i18n } from "./index";

/** Returns the user's words for the `code` of an ApiError. Any other error gets a general text. */
export function getErrorMessage(error) {
  return i18n.t([`errors:${error?.code}`, "errors:unknown_error"]);
}
