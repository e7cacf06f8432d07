import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ErrorBanner } from "@/components/error-banner";
import { colors, spacing } from "@/design/tokens";

/** The end of a paged list: the progress of the next page of `query`, or its error. */
export function PageStatus({ query }) {
  const { t } = useTranslation();
  const hasFailed = query.isFetchNextPageError || query.isLoadingError;

  return (
    <View style={styles.status}>
      {query.isFetchingNextPage ? (
        <ActivityIndicator accessibilityLabel={t("loading")} color={colors.live} />
      ) : (
        <ErrorBanner error={hasFailed ? query.error : null} onRetry={() => query.fetchNextPage()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.xs }
});
