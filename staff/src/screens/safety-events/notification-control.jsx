import { Bell, BellOff } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";

export function NotificationControl() {
  const { t } = useTranslation();
  const [permission, setPermission] = useState(window.Notification?.permission);
  if (!permission) return null;
  return (
    <Button
      variant="plain"
      icon={permission === "denied" ? BellOff : Bell}
      isDisabled={permission !== "default"}
      onClick={async () => setPermission(await Notification.requestPermission())}
    >
      {t(`safety.notifications.${permission}`)}
    </Button>
  );
}
