import { api } from "@/api/client";
import { getServerTime, syncServerClock } from "@/api/server-clock";
import { signIn, useAuthStore } from "@/state/auth-store";
import { configureSecureStorage } from "@/state/secure-storage";
import { createFakeSecureStore } from "@test/fake-adapters";
import { fakeApi } from "@test/fake-api";

beforeEach(async () => {
  configureSecureStorage(createFakeSecureStore());
  await signIn({ token: "token-1", userId: "user-1" });
});

afterEach(() => syncServerClock(new Date().toUTCString()));

it("sends the bearer token", async () => {
  await api.get("/config");

  expect(fakeApi.getRequests("GET /config")[0].headers.Authorization).toBe("Bearer token-1");
});

it("rejects with the code, details and Retry-After of an error response", async () => {
  fakeApi.fail("GET /me", 429, "rate_limited", { limit: 5 }, { "retry-after": "30" });

  await expect(api.get("/me")).rejects.toMatchObject({
    code: "rate_limited",
    status: 429,
    details: { limit: 5 },
    retryAfterSeconds: 30
  });
});

it("treats a proxy's error page as a transient error", async () => {
  fakeApi.respond("GET /me", { status: 502, data: "<h1>Bad Gateway</h1>" });

  await expect(api.get("/me")).rejects.toMatchObject({ code: "unknown_error", isTransient: true });
});

it.each([
  ["ERR_NETWORK", "network_error"],
  ["ETIMEDOUT", "timeout"]
])("maps %s to the code %s", async (axiosCode, expectedCode) => {
  fakeApi.disconnect("GET /me", axiosCode);

  await expect(api.get("/me")).rejects.toMatchObject({ code: expectedCode });
});

it("signs out on 401", async () => {
  fakeApi.fail("GET /me", 401, "unauthenticated");

  await Promise.allSettled([api.get("/me")]);

  expect(useAuthStore.getState().status).toBe("signedOut");
});

it("keeps a new session when a call of the previous session gets 401", async () => {
  fakeApi.fail("GET /me", 401, "unauthenticated");

  const pendingCall = api.get("/me");
  useAuthStore.setState({ token: "token-2" });
  await Promise.allSettled([pendingCall]);

  expect(useAuthStore.getState().status).toBe("signedIn");
});

it("follows the server's clock when the device clock is wrong", async () => {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:00:00Z") });
  const date = "Fri, 08 Jan 2027 12:00:00 GMT";
  fakeApi.respond("GET /me", { status: 200, data: {}, headers: { date } });

  await api.get("/me");

  expect(getServerTime()).toBe(Date.parse(date));
});
