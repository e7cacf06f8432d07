import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTabBarInset } from "./floating-tab-bar";

/** Returns the height that the home indicator, or the tab bar above it, covers. */
export function useBottomInset(hasTabBar) {
  const tabBarInset = useTabBarInset();
  const { bottom } = useSafeAreaInsets();
  return hasTabBar ? tabBarInset : bottom;
}

/**
 * Keeps a screen's content below the status bar and above the keyboard. The content pads itself by
 * `bottomInset`, and the keyboard covers that padding.
 */
export function ScreenFrame({ bottomInset, children }) {
  const { top } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      pointerEvents="box-none"
      style={[styles.frame, { paddingTop: top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 }
});
