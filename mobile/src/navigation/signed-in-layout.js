import { Stack } from "expo-router";

import { useOpenWorkNavigation } from "./use-open-work-navigation";

export function SignedInLayout() {
  useOpenWorkNavigation();
  return <Stack screenOptions={{ headerShown: false }} />;
}
