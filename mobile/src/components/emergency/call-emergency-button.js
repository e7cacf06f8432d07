import PhoneCall from "lucide-react-native/icons/phone-call";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { useEmergencyNumber } from "@/api/config";
import { Button } from "@/components/button";
import { FieldMessage } from "@/components/form/field-message";
import { spacing } from "@/design/tokens";

import { useSafetyLog } from "./use-safety-log";

/** Opens the dialer with the emergency number, and logs a safety event of `job`. */
export function CallEmergencyButton({ job, isProminent }) {
  const logSafetyEvent = useSafetyLog(job);
  return <DialerButton isProminent={isProminent} onDial={() => logSafetyEvent("call")} />;
}

/** Opens the dialer with the emergency number. It needs no job and no connection. */
export function DialerButton({ isProminent, onDial }) {
  const { t } = useTranslation("emergency", { keyPrefix: "call" });
  const number = useEmergencyNumber();
  const [hasFailed, setHasFailed] = useState(false);

  async function openDialer() {
    setHasFailed(false);
    try {
      // `canOpenURL` is not consulted, because it can return false on a phone that can call.
      await Linking.openURL(`tel:${number}`);
    } catch {
      setHasFailed(true);
    }
  }

  // Returns no promise, so that the button never ignores a second tap.
  function handlePress() {
    openDialer();
    onDial?.();
  }

  return (
    <View style={styles.container}>
      <Button
        variant={isProminent ? "danger" : "secondary"}
        tone={isProminent ? undefined : "error"}
        compact={!isProminent}
        icon={PhoneCall}
        label={t("action")}
        onPress={handlePress}
      />
      <FieldMessage
        centered
        error={hasFailed && t("failed", { number })}
        hint={isProminent && t("hint", { number })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs }
});
