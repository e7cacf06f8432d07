import "@/i18n";

import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import { AdaptersContext } from "@/adapters";
import { queryClient } from "@/api/query-client";
import { colors } from "@/design/tokens";
import { SessionServices } from "@/session-services";
import { restoreAuth, useAuthStore } from "@/state/auth-store";

/** @param {{ adapters: import("@/adapters").Adapters, children: React.ReactNode }} props */
export function AppProviders({ adapters, children }) {
  const token = useAuthStore((state) => state.token);

  useEffect(() => {
    restoreAuth();
    const subscription = AppState.addEventListener("change", (appState) => {
      const isForeground = appState === "active";
      focusManager.setFocused(isForeground);
      // A launch on a locked phone may have failed to read the token.
      if (isForeground) restoreAuth();
    });
    return () => subscription.remove();
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <QueryClientProvider client={queryClient}>
              {children}
              {token ? <SessionServices token={token} /> : null}
              <Toaster theme="dark" toastOptions={{ style: styles.toast }} />
            </QueryClientProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
  toast: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 }
});
