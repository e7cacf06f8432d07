import { StyleSheet } from "react-native";

import { useTabBarInset } from "@/components/layout/floating-tab-bar";
import { useAsyncAction } from "@/components/use-async-action";
import { spacing } from "@/design/tokens";

import { ListSeparator } from "./list-separator";
import { RecyclingList } from "./recycling-list";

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
