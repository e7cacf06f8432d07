import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";

import { i18n } from "@/i18n";
import { formatDate } from "@/i18n/formats";

const STATE_APPEARANCES = {
  missing: { icon: ChevronRight, tone: "accent" },
  blocked: { icon: Lock, tone: "muted" },
  pending: { icon: Hourglass, tone: "live" },
  rejected: { icon: CircleAlert, tone: "error" },
  approved: { icon: CircleCheck, tone: "success" },
  expiring: { icon: CalendarClock, tone: "warning" },
  expired: { icon: CalendarX, tone: "error" }
};

/**
 * Returns the icon, tone and message that describe the state of `item`.
 *
 * @param {import("@/components/verification/checklist").Item} item
 */
export function describeItemStatus(item) {
  return { ...STATE_APPEARANCES[item.state], message: getStatusMessage(item) };
}

function getStatusMessage({ state, isDone, current, submission }) {
  const t = i18n.getFixedT(null, "onboarding");
  const date = current?.expiresAt && formatDate(current.expiresAt);
  if (state === "approved" && date) return t("validUntil", { date });

  const message = t(`states.${state}`, { date, reason: submission?.rejectReason });
  if (!submission || !isDone) return message;
  return `${message}\n${t(date ? "currentValidUntil" : "currentValid", { date })}`;
}
