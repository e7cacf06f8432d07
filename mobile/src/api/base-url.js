import Constants from "expo-constants";

const DEVELOPMENT_SERVER_PORT = 8000;

/** Returns the API server's address, without a trailing slash. */
export function getBaseUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, "");

  // `hostUri` is Metro's "host:port". Only a development build has it.
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  if (metroHost) return `http://${metroHost}:${DEVELOPMENT_SERVER_PORT}`;

  throw new Error("EXPO_PUBLIC_API_URL is not set. Set it to the API server's address.");
}
