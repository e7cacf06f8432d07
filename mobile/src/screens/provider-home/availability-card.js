import Power from "lucide-react-native/icons/power";
import { useTranslation } from "react-i18next";
import { StyleSheet, Switch, View } from "react-native";

import { ApiError } from "@/api/api-error";
import { Banner } from "@/components/banner";
import { Card } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { LocationPermissionBanner } from "@/components/location-permission-banner";
import { NotificationPermissionBanner } from "@/components/notification-permission-banner";
import { VerificationNotice } from "@/components/verification/verification-notice";
import { colors, spacing } from "@/design/tokens";
import { getErrorMessage } from "@/i18n/error-messages";

import { useSetOnline } from "./use-set-online";

/** The online toggle. The whole card is its target, so a driver can hit it in a mount. */
export function AvailabilityCard({ provider }) {
  const { t } = useTranslation("providerHome", { keyPrefix: "availability" });
  const { mutate: setOnline, isPending, variables: pendingValue, error } = useSetOnline();
  const isOnline = isPending ? pendingValue : provider.online;
  const isEligible = provider.eligibleServices.length > 0;
  const isDisabled = !isEligible && !provider.online;
  const hint = t(`hints.${getHintKey(provider)}`);

  return (
    <>
      <Card
        accessible
        accessibilityRole="switch"
        accessibilityLabel={t("toggle")}
        accessibilityHint={hint}
        aria-checked={isOnline}
        aria-disabled={isDisabled}
        tone={isOnline ? "live" : undefined}
        onPress={isDisabled ? undefined : () => isPending || setOnline(!isOnline)}
        style={styles.card}
      >
        <ListRow
          icon={Power}
          tone={isOnline ? "live" : "muted"}
          title={t(provider.online ? "online" : "offline")}
          subtitle={isPending ? t("hints.updating") : hint}
          trailing={
            <View aria-hidden style={styles.switch}>
              <Switch
                value={isOnline}
                disabled={isDisabled}
                trackColor={{ false: colors.borderStrong, true: colors.live }}
                thumbColor={colors.textOnFill}
              />
            </View>
          }
        />
      </Card>
      {isEligible && <LocationPermissionBanner message={t("locationNeeded")} />}
      {provider.online && <NotificationPermissionBanner role="provider" />}
      {provider.positionTimedOut && !isOnline && <Banner message={t("positionTimedOut")} />}
      {error && (
        <Banner
          tone="error"
          message={error instanceof ApiError ? getErrorMessage(error) : t("positionUnavailable")}
        />
      )}
      <VerificationNotice provider={provider} />
    </>
  );
}

function getHintKey(provider) {
  if (provider.status === "suspended") return "suspended";
  if (provider.eligibleServices.length === 0) return "unverified";
  return provider.online ? "online" : "offline";
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  switch: { pointerEvents: "none" }
});
