import { useIsFocused } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { setServerReachable, useConnectionStatus } from "@/api/connection-status";
import { Banner } from "@/components/banner";
import { ErrorBanner } from "@/components/error-banner";

/** Says that the phone is offline, or offers a retry while the server is unreachable. */
export function ConnectionBanner({ offlineMessage, style }) {
  const { t } = useTranslation("common", { keyPrefix: "connection" });
  const status = useConnectionStatus();
  // Every screen of the stack has this banner, and only the one in view may announce it.
  const bannerProps = { isAnnounced: useIsFocused(), style };

  if (status === "online") return null;
  if (status === "offline") {
    return <Banner {...bannerProps} icon={WifiOff} message={offlineMessage ?? t("offline")} />;
  }
  return (
    <Banner
      {...bannerProps}
      icon={CloudOff}
      message={t("unreachable")}
      actionLabel={t("retry")}
      // The socket and the queries retry on this change, and another failure reverts it.
      onAction={() => setServerReachable(true)}
    />
  );
}

/** An ErrorBanner for a query. It omits a failure that ConnectionBanner already explains. */
export function LoadErrorBanner({ error, onRetry }) {
  const status = useConnectionStatus();
  if (status !== "online" && error?.isTransient) return null;
  return <ErrorBanner error={error} onRetry={onRetry} />;
}
