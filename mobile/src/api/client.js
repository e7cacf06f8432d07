import { AxiosError, create, isAxiosError, isCancel } from "axios";

import { createConnectionError, createResponseError } from "@/api/api-error";
import { getBaseUrl } from "@/api/base-url";
import { syncServerClock } from "@/api/server-clock";
import { i18n } from "@/i18n";
import { handleRejectedToken, useAuthStore } from "@/state/auth-store";

const REQUEST_TIMEOUT_MS = 15_000;

const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true }
});

/** Each method resolves to the response body and rejects with an `ApiError`. */
export const api = {
  get: (url, options) => sendRequest({ ...options, method: "GET", url }),
  post: (url, data) => sendRequest({ method: "POST", url, data }),
  put: (url, data) => sendRequest({ method: "PUT", url, data }),
  patch: (url, data) => sendRequest({ method: "PATCH", url, data }),
  delete: (url) => sendRequest({ method: "DELETE", url })
};

export function buildAuthHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

async function sendRequest(options) {
  const { token } = useAuthStore.getState();
  try {
    const response = await httpClient.request({
      ...options,
      baseURL: getBaseUrl(),
      // The server writes SMS texts in this language.
      headers: { ...buildAuthHeaders(token), "Accept-Language": i18n.language }
    });
    syncServerClock(response.headers.date);
    return response.data;
  } catch (error) {
    if (!isAxiosError(error) || isCancel(error)) throw error;
    if (!error.response) {
      const isTimeout = error.code === AxiosError.ETIMEDOUT;
      throw createConnectionError({ isTimeout, message: error.message });
    }
    if (error.response.status === 401) await handleRejectedToken(token);
    throw createResponseError(error.response);
  }
}
