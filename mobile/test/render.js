import path from "node:path";

import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { AppProviders } from "@/app-providers";
import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { signIn } from "@/state/auth-store";
import { setRole } from "@/state/role-store";
import { configureSecureStorage } from "@/state/secure-storage";

import { buildConfig, buildUser } from "./factories";
import { createFakeAdapters } from "./fake-adapters";
import { fakeApi } from "./fake-api";

const APP_DIRECTORY = path.join(__dirname, "../app");

/**
 * @typedef {object} RenderOptions
 * @property {object | null} [user] The signed-in account, or null for none.
 * @property {string} [token]
 * @property {"customer" | "provider"} [role]
 * @property {Partial<import("@/adapters").Adapters>} [adapters]
 * @property {string} [url]
 * @property {boolean} [hasFakeTimers] Keeps Jest's fake timers on, for a test that moves the clock.
 */

/**
 * Renders the whole app, with its real routes and layouts.
 *
 * @param {RenderOptions} [options]
 */
export function renderApp(options) {
  return renderRoutes(APP_DIRECTORY, options);
}

/**
 * Renders one screen. Every other route is blank, so assert navigation with `toHavePathname`.
 *
 * @param {React.ReactElement} element
 * @param {RenderOptions} [options]
 */
export function renderScreen(element, options) {
  // The root layout loads the region's settings before it renders any screen.
  queryClient.setQueryData(queryKeys.config, buildConfig());
  const routes = { index: () => null, screen: () => element, "[...path]": () => null };
  return renderRoutes(routes, { url: "/screen", ...options });
}

async function renderRoutes(routes, options = {}) {
  const { user = buildUser(), token = "test-token", role = "customer", url = "/" } = options;
  const adapters = createFakeAdapters(options.adapters);

  if (user) {
    configureSecureStorage(adapters.secureStore);
    await signIn({ token, userId: user.id });
    setRole(role);
    queryClient.setQueryData(queryKeys.me, user);
    fakeApi.on("GET /me", user);
  }

  const view = renderRouter(routes, {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders adapters={adapters}>{children}</AppProviders>
  });
  // renderRouter turns fake timers on. Timers set during the first render run before they end.
  act(() => jest.advanceTimersByTime(1));
  if (!options.hasFakeTimers) jest.useRealTimers();
  await act(async () => {});
  return Object.assign(view, { adapters });
}
