import Power from "lucide-react-native/icons/power";
import { useTranslation } from "react-i18next";
import { StyleSheet, Switch, View } from "react-native";

import { ApiError } from "@/api/api-error";
import { Banner } from "@/components/banner";
import { Card } from "@/components/card";
import { ErrorBanner } from "@/components/error-banner";
import { ProviderPermissionBanner } from "@/components/job/provider-permission-banner";
import { ListRow } from "@/components/list/list-row";
import { colors, spacing } from "@/design/tokens";
import { useLocationPermission } from "@/location/use-location-permission";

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
      {isEligible && <AvailabilityBanner provider={provider} error={error} />}
    </>
  );
}

/** The most urgent obstacle to receiving requests. `error` is that of the last toggle. */
function AvailabilityBanner({ provider, error }) {
  const { t } = useTranslation("providerHome", { keyPrefix: "availability" });
  const hasLocationPermission = useLocationPermission().status === "granted";

  if (error && !(error instanceof ApiError)) {
    return <Banner tone="error" message={t("positionUnavailable")} />;
  }
  if (error && !error.isTransient) return <ErrorBanner error={error} />;
  if (provider.online || !hasLocationPermission) {
    return <ProviderPermissionBanner locationMessage={t("locationNeeded")} />;
  }
  return provider.positionTimedOut ? <Banner message={t("positionTimedOut")} /> : null;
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
