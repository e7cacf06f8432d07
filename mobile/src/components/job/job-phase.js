import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import CircleX from "lucide-react-native/icons/circle-x";
import Navigation from "lucide-react-native/icons/navigation";
import PackageX from "lucide-react-native/icons/package-x";

import { isShipment } from "@/components/request/services";
import { useServiceTranslation } from "@/components/request/use-service-translation";

const ACTIVE_APPEARANCE = { tone: "live", icon: Navigation };
const PHASE_APPEARANCES = {
  scheduled: { tone: "accent", icon: CalendarClock },
  completed: { tone: "success", icon: CircleCheck },
  cancelled: { tone: "muted", icon: CircleX },
  ended_early: { tone: "warning", icon: CircleSlash },
  undeliverable: { tone: "warning", icon: PackageX }
};

/** Whether `job` is scheduled and its provider has not set off. */
export function isJobUpcoming(job) {
  return job.status === "assigned" && !job.isActive;
}

/** Whether the provider is driving. A started shipment is still being loaded at the pickup. */
export function isProviderEnRoute(job) {
  const isLoading = job.status === "started" && isShipment(job.request);
  return job.isActive && job.status !== "arrived" && !isLoading;
}

export function isJobClosed(job) {
  return job.status === "completed" || job.status === "cancelled";
}

/** Whether `job` closed without being carried out. */
export function hasJobFailed(job) {
  return job.status === "cancelled" || job.outcome !== null;
}

/**
 * Returns the job's status as users see it: "scheduled" for an upcoming job, and the `outcome` of
 * a failed one, whose `status` is "completed".
 */
export function getJobPhase(job) {
  return isJobUpcoming(job) ? "scheduled" : (job.outcome ?? job.status);
}

/** Returns the `label`, `tone` and `icon` of the job's phase, which are a StatusPill's props. */
export function useJobPhase(job) {
  const { t } = useServiceTranslation(job.request.service, "job");
  const phase = getJobPhase(job);
  return { label: t(`phases.${phase}`), ...(PHASE_APPEARANCES[phase] ?? ACTIVE_APPEARANCE) };
}
