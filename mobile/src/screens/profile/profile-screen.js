import { router } from "expo-router";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useMe } from "@/api/account";
import { SignOutButton } from "@/components/account/sign-out-button";
import { Card } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen";
import { spacing } from "@/design/tokens";

import { AccountSummary } from "./account-summary";
import { RoleCard } from "./role-card";

export function ProfileScreen() {
  const { t } = useTranslation("profile");

  return (
    <Screen title={t("common:tabs.profile")} hasTabBar>
      <QueryState query={useMe()}>
        {(account) => (
          <>
            <AccountSummary account={account} />
            <RoleCard />
            <Card style={styles.menu}>
              <ListRow
                icon={Pencil}
                title={t("edit")}
                subtitle={t("editHint")}
                onPress={() => router.navigate("/profile/edit")}
              />
              <ListRow
                icon={HeartHandshake}
                title={t("contacts.title")}
                subtitle={
                  account.emergencyContacts.map(({ label }) => label).join(", ") ||
                  t("contacts.none")
                }
                onPress={() => router.navigate("/profile/emergency-contacts")}
              />
            </Card>
          </>
        )}
      </QueryState>
      <SignOutButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  menu: { gap: spacing.xxs, paddingVertical: spacing.xs }
});
