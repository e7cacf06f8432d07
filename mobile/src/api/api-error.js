/** The one error type that the API layer throws. Screens map `code` to the user's words. */
export class ApiError extends Error {
  /**
   * @param {object} fields
   * @param {string} fields.code A server code, "network_error", "timeout" or "unknown_error".
   * @param {string} fields.message Technical text, never shown to the user.
   * @param {number | null} [fields.status] Null if no response arrived.
   * @param {Record<string, unknown>} [fields.details]
   * @param {number | null} [fields.retryAfterSeconds]
   */
  constructor({ code, message, status = null, details = {}, retryAfterSeconds = null }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.details = details;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  /** Whether repeating the same call can succeed. */
  get isTransient() {
    return this.status === null || this.status >= 500;
  }

  /** Whether a queued call should stay queued. */
  get canRetryLater() {
    return this.isTransient || this.code === "rate_limited";
  }
}

/** Converts a non-2xx response. A proxy's error page has no `error` object. */
export function createResponseError({ status, data, headers = {} }) {
  return new ApiError({
    code: data?.error?.code ?? "unknown_error",
    message: data?.error?.message ?? `Unexpected response with status=${status}`,
    status,
    details: data?.error?.details ?? {},
    retryAfterSeconds: Number(headers["retry-after"]) || null
  });
}

/** Converts a failure in which no response arrived. */
export function createConnectionError({ isTimeout, message }) {
  return new ApiError({ code: isTimeout ? "timeout" : "network_error", message });
}
