import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FieldMessage } from "@/components/form/field-message";
import { colors, radii, spacing } from "@/design/tokens";

/** A labelled progress bar. `fraction` runs from 0 to 1. */
export function UploadProgress({ fraction }) {
  const { t } = useTranslation();
  const percent = Math.round(fraction * 100);

  return (
    <View accessible accessibilityRole="progressbar" style={styles.progress}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <FieldMessage hint={t("photo.uploading", { percent })} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xxs },
  track: { overflow: "hidden", borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: 4, backgroundColor: colors.live }
});
