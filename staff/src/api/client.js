import { createConnectionError, createResponseError } from "@trato/mobile/src/api/api-error";
import { AxiosError, create, isAxiosError, isCancel } from "axios";

import { i18n } from "@/i18n";
import { getToken, signOut } from "@/state/auth-store";

const REQUEST_TIMEOUT_MS = 15_000;
const SIGN_OUT_CODES = ["unauthenticated", "role_required"];

const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  headers: { "Accept-Language": i18n.language }
});

/** Each method resolves to the response body and rejects with an `ApiError`. */
export const api = {
  get: (url, options) => sendRequest({ ...options, method: "GET", url }),
  post: (url, data) => sendRequest({ method: "POST", url, data }),
  delete: (url, options) => sendRequest({ ...options, method: "DELETE", url })
};

async function sendRequest({ token = getToken(), ...options }) {
  try {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    return (await httpClient.request({ ...options, headers })).data;
  } catch (error) {
    if (!isAxiosError(error) || isCancel(error)) throw error;
    const apiError = convertAxiosError(error);
    if (SIGN_OUT_CODES.includes(apiError.code) && token === getToken()) signOut(apiError.code);
    throw apiError;
  }
}

function convertAxiosError({ response, code, message }) {
  return response
    ? createResponseError(response)
    : createConnectionError({ isTimeout: code === AxiosError.ETIMEDOUT, message });
}
