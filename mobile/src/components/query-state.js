import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, spacing } from "@/design/tokens";
import { getErrorMessage } from "@/i18n/error-messages";

import { Button } from "./button";
import { EmptyState } from "./empty-state";

/**
 * Renders `children(query.data)`, or the loading or error state while `query` has no data. Data
 * from an earlier fetch stays on screen when a refetch fails.
 */
export function QueryState({ query, children }) {
  const { t } = useTranslation();

  if (query.data !== undefined) return children?.(query.data);

  if (query.isError) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="error"
        title={t("loadFailed")}
        message={getErrorMessage(query.error)}
      >
        {query.error.code !== "not_found" && (
          <Button variant="secondary" label={t("retry")} onPress={() => query.refetch()} />
        )}
      </EmptyState>
    );
  }

  return (
    <ActivityIndicator
      accessibilityLabel={t("loading")}
      color={colors.live}
      size="large"
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xl }
});
