import { Stack } from "expo-router";

import { useInterruptedPickNavigation } from "@/components/photo/interrupted-pick";

import { useNotificationNavigation } from "./use-notification-navigation";
import { useOpenWorkNavigation } from "./use-open-work-navigation";

export function SignedInLayout() {
  const notificationPress = useNotificationNavigation();
  useOpenWorkNavigation(notificationPress);
  useInterruptedPickNavigation();
  return <Stack screenOptions={{ headerShown: false }} />;
}
