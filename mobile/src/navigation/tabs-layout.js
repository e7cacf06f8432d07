import { Tabs } from "expo-router/js-tabs";
import House from "lucide-react-native/icons/house";
import Radar from "lucide-react-native/icons/radar";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { FloatingTabBar } from "@/components/floating-tab-bar";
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
      <Tabs.Screen name="profile" options={{ title: t("tabs.profile"), tabBarIcon: UserRound }} />
    </Tabs>
  );
}
