import { StyleSheet, View } from "react-native";

import { DialerButton } from "@/components/emergency/call-emergency-button";
import { useBottomInset } from "@/components/layout/use-bottom-inset";
import { Logo } from "@/components/logo";
import { QueryState } from "@/components/query-state";
import { spacing } from "@/design/tokens";

/**
 * Continues the splash screen while `query` loads. If that fails, it offers a retry and the
 * emergency call, because the user may be in a job that is not cached.
 */
export function LaunchScreen({ query }) {
  const bottomInset = useBottomInset();

  return (
    <View style={styles.screen}>
      <View style={styles.section} />
      <Logo size={96} />
      <View style={[styles.section, query.isError && styles.errorSection]}>
        <QueryState query={query} />
      </View>
      {query.isError && (
        <View style={[styles.footer, { marginBottom: bottomInset }]}>
          <DialerButton />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center" },
  section: { flex: 1, alignSelf: "stretch" },
  errorSection: { flex: 4 },
  footer: { alignSelf: "stretch", padding: spacing.md }
});
