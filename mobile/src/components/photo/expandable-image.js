import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { useFileSource } from "@/api/files";
import { ScalePressable } from "@/components/scale-pressable";
import { colors, iconSizes, motion, radii } from "@/design/tokens";

import { ImageViewer } from "./image-viewer";

/**
 * A thumbnail that opens full screen on a tap. It shows the uploaded file at `url`, or the file at
 * `localUri` on this device. `style` gives it a size.
 */
export function ExpandableImage({ url, localUri, label, style }) {
  const remoteSource = useFileSource(url);
  const source = localUri ? { uri: localUri } : remoteSource;
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <ScalePressable
        accessibilityLabel={label}
        onPress={() => setIsExpanded(true)}
        style={[styles.thumbnail, style]}
      >
        <ImageIcon color={colors.textMuted} size={iconSizes.lg} />
        <Image
          source={source}
          recyclingKey={source?.uri}
          transition={motion.transitionDurationMs}
          style={StyleSheet.absoluteFill}
        />
      </ScalePressable>
      {isExpanded && (
        <ImageViewer source={source} label={label} onClose={() => setIsExpanded(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.sm,
    backgroundColor: colors.control
  }
});
