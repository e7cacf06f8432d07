import { BlurView } from "expo-blur";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/app-text";
import { ScalePressable } from "@/components/scale-pressable";
import {
  colors,
  iconSizes,
  LIMITED_FONT_SCALE,
  radii,
  shadows,
  spacing,
  tones
} from "@/design/tokens";

const TAB_BAR_HEIGHT = 64;

function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, spacing.sm);
}

/** Returns the distance from the bottom of the screen to the top of the tab bar. */
export function useTabBarInset() {
  return useTabBarOffset() + TAB_BAR_HEIGHT;
}

/** The `tabBar` of the tab navigator. It reads `title` and `tabBarIcon` from each tab's options. */
export function FloatingTabBar({ state, descriptors, navigation }) {
  const bottom = useTabBarOffset();

  return (
    <View accessibilityRole="tablist" style={[styles.bar, { bottom }]}>
      <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
      <View style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon: Icon } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const tone = isSelected ? "live" : "muted";

          return (
            <ScalePressable
              key={route.key}
              accessibilityRole="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon color={tones[tone].color} size={iconSizes.md} />
              <AppText
                variant="label"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {title}
              </AppText>
            </ScalePressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    height: TAB_BAR_HEIGHT,
    overflow: "hidden",
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.floating
  },
  tabs: {
    flex: 1,
    flexDirection: "row",
    padding: spacing.xxs,
    backgroundColor: colors.cardTranslucent
  },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radii.lg - spacing.xxs
  },
  selectedTab: { backgroundColor: tones.live.fill }
});
