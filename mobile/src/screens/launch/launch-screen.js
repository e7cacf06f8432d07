import { StyleSheet, View } from "react-native";

import { Logo } from "@/components/logo";
import { QueryState } from "@/components/query-state";

/** Continues the splash screen while `query` loads, and offers a retry if it fails. */
export function LaunchScreen({ query }) {
  return (
    <View style={styles.screen}>
      <View style={styles.section} />
      <Logo size={96} />
      <View style={[styles.section, query.isError && styles.errorSection]}>
        <QueryState query={query} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center" },
  section: { flex: 1, alignSelf: "stretch" },
  errorSection: { flex: 4 }
});
