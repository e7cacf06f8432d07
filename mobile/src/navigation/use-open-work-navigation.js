import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";

import { useActiveProviderJob, useOpenJobs } from "@/api/jobs";
import { useOpenRequests } from "@/api/requests";
import { setRole, useRoleStore } from "@/state/role-store";

/**
 * Opens the user's work in progress. Call it once, in the layout of the signed-in screens.
 *
 * @param {import("./use-notification-navigation").NotificationPress | null} notificationPress
 */
export function useOpenWorkNavigation(notificationPress) {
  const providerJob = useActiveProviderJob();
  useProviderJobNavigation(providerJob, notificationPress);
  useCustomerResume({ hasProviderJob: Boolean(providerJob) });
}

/** Opens a provider's active job once: when their offer is accepted, or after a restart. */
function useProviderJobNavigation(job, press) {
  const pathname = usePathname();
  const openedJobId = useRef(null);

  useEffect(() => {
    if (!job || job.id === openedJobId.current) return;
    openedJobId.current = job.id;
    setRole("provider");

    // After a cold start the job can load late. It must not cover the screen that a press opened.
    if (press?.path === pathname && press.serverTime > Date.parse(job.assignedAt)) return;

    const jobPath = `/jobs/${job.id}`;
    // The screen of the job's request redirects to the job by itself.
    if (pathname !== jobPath && pathname !== `/nearby/${job.requestId}`) router.push(jobPath);
  }, [job, pathname, press]);
}

/** After a restart, opens a customer's active job or open request, unless they have navigated. */
function useCustomerResume({ hasProviderJob }) {
  const pathname = usePathname();
  const role = useRoleStore((state) => state.role);
  const { data: jobs } = useOpenJobs("customer");
  const { data: requests } = useOpenRequests();
  const hasResumed = useRef(false);

  useEffect(() => {
    if (hasResumed.current || !jobs) return;
    // An offline start restores the jobs but not the requests, so an active job does not wait.
    const activeJob = jobs.find((job) => job.isActive);
    if (!activeJob && !requests) return;

    hasResumed.current = true;
    if (hasProviderJob || role !== "customer" || pathname !== "/") return;

    // A scheduled request stays open for days, and would take over every start of the app.
    const request = requests?.find(({ scheduledAt }) => scheduledAt === null);
    if (activeJob) router.push(`/jobs/${activeJob.id}`);
    else if (request) router.push(`/requests/${request.id}`);
  }, [jobs, requests, hasProviderJob, role, pathname]);
}
