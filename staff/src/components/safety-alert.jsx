import { Siren, WifiOff } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";

import { useUnseenSafetyEvents } from "@/api/safety-events";
import { getParty } from "@/components/job/parties";
import { formatName } from "@/i18n/formats";

/** Stays until the reviewer has seen every recent safety event. Also reports failed polling. */
export function SafetyAlert() {
  const { t } = useTranslation();
  const { unseenEvents, hasPollingFailed } = useUnseenSafetyEvents();
  const event = unseenEvents.find(({ kind }) => kind === "call") ?? unseenEvents[0];
  return (
    <div className="safety-alerts">
      {event && (
        <div className="safety-alert" role="alert">
          <Siren />
          <p>
            <strong>{t("safety.unseen", { count: unseenEvents.length })}</strong>{" "}
            {t(`safety.summary.${event.kind}`, {
              name: formatName(getParty(event.job, event.userId).user)
            })}
          </p>
          <Link className="button" to={`/safety-events/${event.id}`}>
            {t("safety.open")}
          </Link>
        </div>
      )}
      {hasPollingFailed && (
        <p className="polling-warning" data-tone="warning" role="status">
          <WifiOff />
          {t("safety.pollingFailed")}
        </p>
      )}
    </div>
  );
}
