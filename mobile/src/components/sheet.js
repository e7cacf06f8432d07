import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, motion, radii, spacing } from "@/design/tokens";

import { AppText } from "./app-text";

const ANIMATION = { duration: motion.transitionDurationMs };

/**
 * A modal bottom sheet as tall as its content. A swipe down, a tap on the backdrop and Android's
 * back button call `onClose`. The native Modal keeps screen-reader focus inside it.
 */
export function Sheet({ visible, onClose, title, isContentDraggable = true, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={visible}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill} onAccessibilityEscape={onClose}>
            <Pressable
              accessibilityRole="button"
              accessibilityLabel={t("close")}
              onPress={onClose}
              style={styles.fill}
            />
            <BottomSheet
              accessible={false}
              enablePanDownToClose
              enableContentPanningGesture={isContentDraggable}
              onClose={onClose}
              topInset={insets.top + spacing.md}
              animationConfigs={ANIMATION}
              backgroundStyle={styles.surface}
              handleIndicatorStyle={styles.handle}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
                  <AppText accessibilityRole="header" variant="heading">
                    {title}
                  </AppText>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  surface: {
    borderRadius: 0,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.card
  },
  handle: { width: 40, backgroundColor: colors.borderStrong },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.xs }
});
