import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Banner } from "@/components/banner";
import { useNotificationPermission } from "@/notifications/use-notification-permission";

/**
 * Says what notifications do for `role`, with a way to allow them, until they are allowed.
 *
 * @param {{ role: "customer" | "provider" }} props
 */
export function NotificationPermissionBanner({ role }) {
  const { t } = useTranslation("permissions");
  const { status, requestPermission } = useNotificationPermission();
  if (status === undefined || status === "granted") return null;

  const isDenied = status === "denied";
  return (
    <Banner
      tone={isDenied ? "warning" : "accent"}
      icon={isDenied ? BellOff : BellRing}
      message={t(`notifications.${status}.${role}`)}
      actionLabel={isDenied ? t("common:openSettings") : t("notifications.allow")}
      onAction={isDenied ? () => Linking.openSettings() : requestPermission}
    />
  );
}
