import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useBlockedUsers } from "@/api/blocks";
import { loadNextPage } from "@/api/paging";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { EmptyState } from "@/components/empty-state";
import { Screen } from "@/components/layout/screen";
import { useBottomInset } from "@/components/layout/use-bottom-inset";
import { ListSeparator } from "@/components/list/list-separator";
import { PageStatus } from "@/components/list/page-status";
import { RecyclingList } from "@/components/list/recycling-list";
import { Avatar } from "@/components/person/avatar";
import { QueryState } from "@/components/query-state";
import { Row } from "@/components/row";
import { UnblockButton } from "@/components/trust/unblock-button";
import { spacing } from "@/design/tokens";

export function BlockedUsersScreen() {
  const { t } = useTranslation("trust", { keyPrefix: "blockedUsers" });
  const query = useBlockedUsers();
  const bottomInset = useBottomInset();

  return (
    <Screen hasBackButton scrollable={false} title={t("title")}>
      <QueryState query={query}>
        {(users) =>
          users.length === 0 ? (
            <EmptyState icon={Ban} title={t("emptyTitle")} message={t("emptyMessage")} />
          ) : (
            <RecyclingList
              data={users}
              keyExtractor={(user) => user.id}
              renderItem={({ item }) => <BlockedUserCard user={item} />}
              ItemSeparatorComponent={ListSeparator}
              ListFooterComponent={<PageStatus query={query} />}
              onEndReached={() => loadNextPage(query)}
              contentContainerStyle={{
                padding: spacing.md,
                paddingBottom: bottomInset + spacing.md
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

function BlockedUserCard({ user }) {
  const { t } = useTranslation("job");
  const name = user.name ?? t("deletedUser");
  return (
    <Card>
      <Row wrap style={styles.row}>
        <Avatar name={user.name} photoUrl={user.photoUrl} />
        <AppText variant="strong" style={styles.name}>
          {name}
        </AppText>
        <UnblockButton userId={user.id} name={name} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "flex-end", rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 }
});
