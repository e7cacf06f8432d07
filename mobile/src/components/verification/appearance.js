import BadgeCheck from "lucide-react-native/icons/badge-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Hourglass from "lucide-react-native/icons/hourglass";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldOff from "lucide-react-native/icons/shield-off";

/** The icon and tone of each verification stage. */
export const STAGE_APPEARANCES = {
  notStarted: { icon: ShieldCheck, tone: "accent" },
  incomplete: { icon: ShieldCheck, tone: "accent" },
  inReview: { icon: Hourglass, tone: "live" },
  actionNeeded: { icon: ShieldAlert, tone: "warning" },
  verifiedExceptRides: { icon: BadgeCheck, tone: "success" },
  verified: { icon: BadgeCheck, tone: "success" },
  renewalDue: { icon: CalendarClock, tone: "warning" },
  suspended: { icon: ShieldOff, tone: "error" }
};
