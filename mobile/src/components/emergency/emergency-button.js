import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { radii, shadows, spacing } from "@/design/tokens";
import { useCurrentPosition } from "@/location/use-current-position";

import { EmergencySheet } from "./emergency-sheet";
import { POSITION_REFETCH_INTERVAL_MS } from "./use-emergency-position";

/** @param {{ job: import("@/api/schema").JobDetail }} props */
export function EmergencyButton({ job }) {
  const { t } = useTranslation("emergency");
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // A fix can take several seconds and the sheet waits for none, so one is kept in the cache.
  useCurrentPosition({ refetchInterval: POSITION_REFETCH_INTERVAL_MS });

  function openSheet() {
    // The PIN keypad would cover the sheet.
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <Button
        compact
        variant="danger"
        icon={ShieldAlert}
        label={t("button")}
        accessibilityLabel={t("title")}
        onPress={openSheet}
        style={styles.button}
      />
      <EmergencySheet job={job} visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.md, borderRadius: radii.full, boxShadow: shadows.floating }
});
