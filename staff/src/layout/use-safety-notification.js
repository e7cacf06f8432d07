import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useNavigate } from "react-router";

import { useUnseenSafetyEvents } from "@/api/safety-events";

/** Shows a desktop notification for the newest unseen event while another window has the focus. */
export function useSafetyNotification() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { id, kind } = useUnseenSafetyEvents().unseenEvents[0] ?? {};

  useEffect(() => {
    if (!id || document.hasFocus() || window.Notification?.permission !== "granted") return;
    try {
      // The text names nobody, because a locked screen can show it.
      const notification = new Notification(t("safety.notifications.title"), {
        body: t(`safety.kinds.${kind}`),
        tag: id,
        requireInteraction: true
      });
      notification.addEventListener("click", () => {
        window.focus();
        navigate(`/safety-events/${id}`);
      });
      return () => notification.close();
    } catch {
      // The constructor throws in mobile browsers. The alert on the page still shows the event.
    }
  }, [id, kind, navigate, t]);
}
