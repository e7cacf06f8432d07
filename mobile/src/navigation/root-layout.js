import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";

import { useMe } from "@/api/account";
import { useConfig } from "@/api/config";
import { colors } from "@/design/tokens";
import { LaunchScreen } from "@/screens/launch/launch-screen";
import { useAuthStore } from "@/state/auth-store";

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export function RootLayout() {
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <RootNavigator />
    </ThemeProvider>
  );
}

/** Mounts no route until the region has loaded, so `useConfig().data` is set on every screen. */
function RootNavigator() {
  const status = useAuthStore((state) => state.status);
  const configQuery = useConfig();
  const accountQuery = useMe();
  const isSignedIn = status === "signedIn";

  if (status === "restoring" || !configQuery.data) return <LaunchScreen query={configQuery} />;
  if (isSignedIn && !accountQuery.data) return <LaunchScreen query={accountQuery} />;

  const hasProfile = Boolean(accountQuery.data?.name && accountQuery.data.photoUrl);

  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={isSignedIn && hasProfile}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !hasProfile}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in/index" />
        <Stack.Screen name="sign-in/code" options={{ animation: "default" }} />
      </Stack.Protected>
    </Stack>
  );
}
