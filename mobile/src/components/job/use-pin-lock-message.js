import { useTranslation } from "react-i18next";

import { useAnnouncement } from "@/components/use-announcement";
import { useSecondsUntil } from "@/components/use-server-time";
import { formatCountdown } from "@/i18n/formats";

/** Returns the countdown text while PIN entry is locked, or null. It announces the lock once. */
export function usePinLockMessage(job) {
  const { t } = useTranslation("job", { keyPrefix: "pin" });
  const secondsLeft = useSecondsUntil(job.pinLockedUntil);
  const isLocked = secondsLeft > 0;
  useAnnouncement(isLocked ? t("lockAnnouncement") : null);
  return isLocked ? t("locked", { countdown: formatCountdown(secondsLeft) }) : null;
}
