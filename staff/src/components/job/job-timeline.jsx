import { useTranslation } from "react-i18next";

import { getParty } from "@/components/job/parties";
import { Section } from "@/components/section";
import { Timeline, TimelineEntry } from "@/components/timeline";
import { formatName } from "@/i18n/formats";

export function JobTimeline({ job }) {
  const { t } = useTranslation();
  const closingEntries = {
    completed: { title: t(`jobStatus.${job.outcome ?? "completed"}`), note: job.outcomeReason },
    cancelled: {
      author: job.cancelledBy ? formatName(getParty(job, job.cancelledBy).user) : "Trato",
      note: job.cancelReason
    }
  };
  return (
    <Section title={t("jobs.timeline")}>
      <Timeline>
        <TimelineEntry title={t("jobs.posted")} timestamp={job.request.createdAt} />
        {job.timeline.map(({ status, at }) => (
          <TimelineEntry
            key={status}
            title={t(`jobStatus.${status}`)}
            timestamp={at}
            {...closingEntries[status]}
          />
        ))}
      </Timeline>
    </Section>
  );
}
