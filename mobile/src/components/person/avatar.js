import UserRound from "lucide-react-native/icons/user-round";
import { StyleSheet, Text, View } from "react-native";

import { RemoteImage } from "@/components/photo/remote-image";
import { colors, radii, tones, typography } from "@/design/tokens";

/** A person's photo. The initial of `name` shows until it loads, or if it fails. */
export function Avatar({ name, photoUrl, size = 48 }) {
  const [initial] = name?.trim() ?? "";

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {initial ? (
        <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.4 }]}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <UserRound color={colors.accent} size={size * 0.45} />
      )}
      {Boolean(photoUrl) && <RemoteImage url={photoUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.full,
    backgroundColor: tones.accent.fill
  },
  initial: { color: colors.accent, fontWeight: typography.heading.fontWeight }
});
