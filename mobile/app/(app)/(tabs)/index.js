import { HomeScreen } from "@/screens/home/home-screen";
import { ProviderHomeScreen } from "@/screens/provider-home/provider-home-screen";
import { useRoleStore } from "@/state/role-store";

export default function HomeRoute() {
  const role = useRoleStore((state) => state.role);
  return role === "provider" ? <ProviderHomeScreen /> : <HomeScreen />;
}
