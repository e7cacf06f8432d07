import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTabBarInset } from "./floating-tab-bar";

/** Returns the height that the home indicator, or the tab bar above it, covers. */
export function useBottomInset(hasTabBar) {
  const tabBarInset = useTabBarInset();
  const { bottom } = useSafeAreaInsets();
  return hasTabBar ? tabBarInset : bottom;
}
