import { CheckCheck, PhoneCall, Share2, ShieldCheck } from "lucide-react";
import { useTranslation } from "react-i18next";

import { useSafetyEvents, useUnseenSafetyEvents } from "@/api/safety-events";
import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { JobParty, JobStatusPill, JobSummary } from "@/components/job/job-cells";
import { ListScreen } from "@/components/list-screen";
import { Pill } from "@/components/status-pill";
import { RelativeTimestamp } from "@/components/timestamp";
import { useReviewer } from "@/state/auth-store";
import { markEventsSeen } from "@/state/seen-events-store";

import { NotificationControl } from "./notification-control";

export function SafetyEventsScreen() {
  const { t } = useTranslation();
  const reviewer = useReviewer();
  const eventsQuery = useSafetyEvents();
  const unseenIds = useUnseenSafetyEvents().unseenEvents.map(({ id }) => id);
  const columns = [
    {
      header: t("safety.event"),
      render: ({ id, kind }) => <EventKind kind={kind} isUnseen={unseenIds.includes(id)} />
    },
    {
      header: t("safety.raisedBy"),
      render: ({ job, userId }) => <JobParty job={job} userId={userId} />
    },
    { header: t("jobs.job"), render: ({ job }) => <JobSummary job={job} /> },
    { header: t("safety.jobStatus"), render: ({ job }) => <JobStatusPill job={job} /> },
    { header: t("safety.time"), render: ({ at }) => <RelativeTimestamp value={at} /> }
  ];

  return (
    <ListScreen
      title={t("safety.title")}
      description={t("safety.description")}
      toolbar={
        <>
          <Button
            icon={CheckCheck}
            isDisabled={unseenIds.length === 0}
            onClick={() => markEventsSeen(reviewer.id, unseenIds)}
          >
            {t("safety.markAllSeen")}
          </Button>
          <NotificationControl />
        </>
      }
      query={eventsQuery}
      columns={columns}
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          title={t("safety.empty.title")}
          message={t("safety.empty.message")}
        />
      }
    />
  );
}

function EventKind({ kind, isUnseen }) {
  const { t } = useTranslation();
  return (
    <span className="media" data-unseen={isUnseen}>
      <span className="icon-circle" data-tone={kind === "call" ? "error" : "warning"}>
        {kind === "call" ? <PhoneCall /> : <Share2 />}
      </span>
      <span className="cluster">
        <strong>{t(`safety.kinds.${kind}`)}</strong>
        {isUnseen && <Pill tone="error">{t("safety.new")}</Pill>}
      </span>
    </span>
  );
}
