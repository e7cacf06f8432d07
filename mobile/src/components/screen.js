import { LinearGradient } from "expo-linear-gradient";
import { ScrollView, StyleSheet, View } from "react-native";

import { colors, gradients, MIN_TOUCH_SIZE, spacing } from "@/design/tokens";

import { AppText } from "./app-text";
import { BackButton } from "./back-button";
import { Row } from "./row";
import { ScreenFrame, useBottomInset } from "./screen-frame";

/**
 * The scaffold of a screen without a map: a header, scrolling content and a `footer` that stays
 * above the keyboard. Set `scrollable` to false when the content is a list that scrolls itself.
 */
export function Screen({
  title,
  subtitle,
  hasBackButton,
  onBack,
  headerAction,
  footer,
  hasTabBar,
  scrollable = true,
  children
}) {
  const bottomInset = useBottomInset(hasTabBar);
  const bottomPadding = { paddingBottom: bottomInset + spacing.md };

  return (
    <View style={styles.screen}>
      <LinearGradient colors={gradients.screen} style={styles.gradient} />
      <ScreenFrame bottomInset={bottomInset}>
        {Boolean(title || hasBackButton) && (
          <Row style={styles.header}>
            {hasBackButton && <BackButton onPress={onBack} />}
            <View style={styles.titles}>
              {Boolean(title) && (
                <AppText
                  accessibilityRole="header"
                  variant={hasBackButton ? "heading" : "title"}
                  numberOfLines={2}
                >
                  {title}
                </AppText>
              )}
              {Boolean(subtitle) && (
                <AppText variant="caption" tone="muted">
                  {subtitle}
                </AppText>
              )}
            </View>
            {headerAction}
          </Row>
        )}
        {scrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottomPadding]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
      </ScreenFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { position: "absolute", top: 0, left: 0, right: 0, height: 360 },
  header: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.xs }
});
