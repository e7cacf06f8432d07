import { Tabs } from "expo-router/js-tabs";
import History from "lucide-react-native/icons/history";
import House from "lucide-react-native/icons/house";
import Radar from "lucide-react-native/icons/radar";
import UserRound from "lucide-react-native/icons/user-round";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";

import { FloatingTabBar } from "@/components/layout/floating-tab-bar";
import { useRoleStore } from "@/state/role-store";

export function TabsLayout() {
  const { t } = useTranslation();
  const isProvider = useRoleStore((state) => state.role === "provider");
  const homeOptions = isProvider
    ? { title: t("tabs.requests"), tabBarIcon: Radar }
    : { title: t("tabs.home"), tabBarIcon: House };

  return (
    <Tabs tabBar={(props) => <FloatingTabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" options={homeOptions} />
      <Tabs.Screen name="history" options={{ title: t("tabs.history"), tabBarIcon: History }} />
      <Tabs.Protected guard={isProvider}>
        <Tabs.Screen name="earnings" options={{ title: t("tabs.earnings"), tabBarIcon: Wallet }} />
      </Tabs.Protected>
      <Tabs.Screen name="profile" options={{ title: t("tabs.profile"), tabBarIcon: UserRound }} />
    </Tabs>
  );
}
