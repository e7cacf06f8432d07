import { router } from "expo-router";

/** Closes every screen above the home screen of the current role. */
export function navigateHome() {
  router.dismissTo("/");
}
