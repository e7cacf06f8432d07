import { Image } from "expo-image";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/icon-button";
import { colors, spacing } from "@/design/tokens";

import { ZoomView } from "./zoom-view";

/** Shows `source` on the whole screen. Screen readers announce it as `label`. */
export function ImageViewer({ source, label, onClose }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  return (
    <Modal
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView style={styles.backdrop} onAccessibilityEscape={onClose}>
        <ZoomView>
          <Image
            accessible
            accessibilityLabel={label}
            source={source}
            contentFit="contain"
            style={styles.image}
          />
        </ZoomView>
        <IconButton
          floating
          icon={X}
          label={t("close")}
          onPress={onClose}
          style={[styles.closeButton, { top: top + spacing.sm }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
  image: { flex: 1 },
  closeButton: { position: "absolute", right: spacing.md }
});
