import { StyleSheet } from "react-native";

import { spacing } from "@/design/tokens";

import { useTabBarInset } from "./floating-tab-bar";
import { ListSeparator } from "./list-separator";
import { RecyclingList } from "./recycling-list";
import { useAsyncAction } from "./use-async-action";

/** A list of cards that fills a tab. A pull shows progress until `onRefresh` has settled. */
export function TabList({ ListComponent = RecyclingList, onRefresh, ...listProps }) {
  const tabBarInset = useTabBarInset();
  const refresh = useAsyncAction(onRefresh);

  return (
    <ListComponent
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={ListSeparator}
      refreshing={refresh.isPending}
      onRefresh={refresh.runAction}
      contentContainerStyle={{ ...styles.content, paddingBottom: tabBarInset + spacing.md }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.xs }
});
