import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MapPinHouse from "lucide-react-native/icons/map-pin-house";
import Pencil from "lucide-react-native/icons/pencil";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useTranslation } from "react-i18next";

import { useMe } from "@/api/account";
import { SignOutButton } from "@/components/account/sign-out-button";
import { Screen } from "@/components/layout/screen";
import { ListRow } from "@/components/list/list-row";
import { MenuCard } from "@/components/list/menu-card";
import { QueryState } from "@/components/query-state";
import { VerificationRow } from "@/components/verification/verification-row";
import { useRoleStore } from "@/state/role-store";

import { AccountSummary } from "./account-summary";
import { RoleCard } from "./role-card";

export function ProfileScreen() {
  const { t } = useTranslation("profile");
  const role = useRoleStore((state) => state.role);

  return (
    <Screen title={t("common:tabs.profile")} hasTabBar>
      <QueryState query={useMe()}>
        {(account) => (
          <>
            <AccountSummary account={account} />
            <RoleCard />
            <MenuCard>
              <ListRow
                icon={Pencil}
                title={t("edit")}
                subtitle={t("editHint")}
                onPress={() => router.navigate("/profile/edit")}
              />
              {[role, ...account.roles].includes("provider") && <VerificationRow />}
              <ListRow
                icon={MapPinHouse}
                title={t("savedAddresses:title")}
                subtitle={t("savedAddressesHint")}
                onPress={() => router.navigate("/profile/saved-addresses")}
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
            </MenuCard>
            <MenuCard>
              <ListRow
                icon={Ban}
                tone="muted"
                title={t("trust:blockedUsers.title")}
                onPress={() => router.navigate("/profile/blocked-users")}
              />
              <ListRow
                icon={UserRoundX}
                tone="muted"
                title={t("trust:deleteAccount.title")}
                onPress={() => router.navigate("/profile/delete-account")}
              />
            </MenuCard>
          </>
        )}
      </QueryState>
      <SignOutButton />
    </Screen>
  );
}
