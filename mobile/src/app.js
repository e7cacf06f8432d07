import { ExpoRoot } from "expo-router";

import { AppProviders } from "@/app-providers";

const routeContext = require.context("../app");

/** @param {{ adapters: import("@/adapters").Adapters }} props */
export function App({ adapters }) {
  return (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
