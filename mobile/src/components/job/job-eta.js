import Clock from "lucide-react-native/icons/clock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { useConfig } from "@/api/config";
import { useProviderPosition } from "@/api/track-points";
import { StatusPill } from "@/components/status-pill";
import { useSecondsSince } from "@/components/use-server-time";
import { formatDuration } from "@/i18n/formats";

import { estimateMinutesLeft } from "./job-route";

// A position from just before acceptance can be 30 s old, and background points are 15 s apart.
const STALE_POSITION_AGE_SECONDS = 45;

/** The time left to the next destination, or the position's age when it is too old for that. */
export function JobEta({ job }) {
  const { t } = useTranslation("job");
  const { data: config } = useConfig();
  const position = useProviderPosition(job);
  const ageSeconds = useSecondsSince(position?.at);
  if (!position) return null;

  if (ageSeconds > STALE_POSITION_AGE_SECONDS) {
    const age = formatDuration(Math.round(ageSeconds / 60));
    return <StatusPill tone="warning" icon={WifiOff} label={t("stalePosition", { age })} />;
  }
  const eta = formatDuration(estimateMinutesLeft(job, position, config.averageSpeedKmh));
  return <StatusPill tone="live" icon={Clock} label={eta} />;
}
