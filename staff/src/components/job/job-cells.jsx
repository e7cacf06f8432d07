import { useTranslation } from "react-i18next";

import { getParty } from "@/components/job/parties";
import { Person } from "@/components/person";
import { StatusPill } from "@/components/status-pill";

export function JobParty({ job, userId }) {
  const { t } = useTranslation();
  const { role, user } = getParty(job, userId);
  return <Person user={user} detail={t(`roles.${role}`)} />;
}

export function JobSummary({ job: { request } }) {
  const { t } = useTranslation();
  return (
    <span className="lines">
      <strong>{t(`services.${request.service}`)}</strong>
      <span className="caption excerpt">
        {request.pickup.label} → {request.dropoff.label}
      </span>
    </span>
  );
}

export function JobStatusPill({ job }) {
  const isScheduled = !job.isActive && !job.closedAt;
  return (
    <StatusPill kind="jobStatus" status={isScheduled ? "scheduled" : (job.outcome ?? job.status)} />
  );
}
