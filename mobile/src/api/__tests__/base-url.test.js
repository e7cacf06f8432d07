import Constants from "expo-constants";

import { getBaseUrl } from "@/api/base-url";

jest.mock("expo-constants", () => ({ __esModule: true, default: {} }));

function setMetroHost(hostUri) {
  Constants.expoConfig = { hostUri };
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = "";
  setMetroHost(undefined);
});

it("returns EXPO_PUBLIC_API_URL without its trailing slash", () => {
  process.env.EXPO_PUBLIC_API_URL = "https://api.trato.test/";

  expect(getBaseUrl()).toBe("https://api.trato.test");
});

it("falls back to port 8000 of Metro's host", () => {
  setMetroHost("laptop.test:8081");

  expect(getBaseUrl()).toBe("http://laptop.test:8000");
});

it("names the missing setting in a release build", () => {
  expect(getBaseUrl).toThrow("EXPO_PUBLIC_API_URL is not set");
});
