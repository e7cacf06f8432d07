import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/app-text";
import { Row } from "@/components/row";
import { colors, gradients, LIMITED_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from "@/design/tokens";

import { BackButton } from "./back-button";
import { ConnectionBanner } from "./connection-banner";
import { FooterGradient } from "./footer-gradient";
import { useBottomInset } from "./use-bottom-inset";

// Leaves room under the caret for the rest of the focused field and for its error.
const FOCUSED_FIELD_MARGIN = 56;

/**
 * The scaffold of a screen without a map: a header, scrolling content and a `footer` that stays
 * above the keyboard. Set `scrollable` to false when the content is a list that scrolls itself.
 * `offlineMessage` replaces the general text of the offline banner.
 */
export function Screen({
  footer,
  hasTabBar,
  scrollable = true,
  offlineMessage,
  children,
  ...headerProps
}) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset(hasTabBar);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = { paddingBottom: bottomInset + spacing.md };

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <LinearGradient colors={gradients.screen} style={styles.gradient} />
      <ScreenHeader {...headerProps} />
      <ConnectionBanner offlineMessage={offlineMessage} style={styles.banner} />
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={FOCUSED_FIELD_MARGIN + (footer ? footerHeight - bottomInset : 0)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View style={[styles.content, !footer && bottomPadding]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.list}>{children}</View>
      )}
      {hasTabBar && (
        <LinearGradient
          colors={gradients.scrim}
          style={[styles.scrim, { height: bottomInset + spacing.md }]}
        />
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, bottomPadding]}
        >
          {scrollable && <FooterGradient color={colors.background} height={spacing.md} />}
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

function ScreenHeader({ title, subtitle, hasBackButton, onBack, headerAction }) {
  if (!title && !hasBackButton) return null;

  return (
    <Row style={styles.header}>
      {hasBackButton && <BackButton onPress={onBack} />}
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText
            accessibilityRole="header"
            variant={hasBackButton ? "heading" : "title"}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {headerAction}
    </Row>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { position: "absolute", top: 0, left: 0, right: 0, height: 360 },
  scrim: { position: "absolute", bottom: 0, left: 0, right: 0, pointerEvents: "none" },
  header: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  banner: { marginHorizontal: spacing.md, marginVertical: spacing.xs },
  list: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    backgroundColor: colors.background
  }
});
