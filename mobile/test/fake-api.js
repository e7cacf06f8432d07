import { AxiosError } from "axios";

const handlers = new Map();
let recordedRequests = [];

/** An axios adapter with scripted responses. A `route` is a method and a path: "GET /me". */
export const fakeApi = {
  /** While it is false, every call fails without a response and is not recorded. */
  isReachable: true,

  /** Answers with `body`, or with the result of `body({ body, params })` for a function. */
  on(route, body) {
    handlers.set(route, async (request) => ({
      status: 200,
      data: typeof body === "function" ? await body(request) : body
    }));
  },

  /** Answers with an API error. */
  fail(route, status, code, details = {}, headers = {}) {
    const error = { code, message: `Scripted failure of ${route}`, details };
    fakeApi.respond(route, { status, data: { error }, headers });
  },

  /** Answers with a raw `{status, data, headers}`. */
  respond(route, response) {
    handlers.set(route, async () => response);
  },

  /** Fails without a response. */
  disconnect(route, axiosCode = AxiosError.ERR_NETWORK) {
    handlers.set(route, () => Promise.reject(new AxiosError("No response", axiosCode)));
  },

  /** Returns the `{body, params, headers}` of each call to `route`. */
  getRequests(route) {
    return recordedRequests.filter((request) => request.route === route);
  },

  reset() {
    fakeApi.isReachable = true;
    handlers.clear();
    recordedRequests = [];
  },

  async handleRequest(config) {
    if (!fakeApi.isReachable) throw new AxiosError("No network", AxiosError.ERR_NETWORK);

    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = config.data ? JSON.parse(config.data) : undefined;
    const request = { route, body, params: config.params, headers: config.headers };
    recordedRequests.push(request);

    if (!handlers.has(route)) fakeApi.fail(route, 404, "not_found");
    const response = { headers: {}, config, ...(await handlers.get(route)(request)) };
    if (response.status < 400) return response;
    throw new AxiosError(route, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
};
