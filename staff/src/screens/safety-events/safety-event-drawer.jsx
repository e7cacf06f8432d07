import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Drawer } from "@/components/drawer";
import { JobParty } from "@/components/job/job-cells";
import { JobDetail } from "@/components/job/job-detail";
import { MissingListItem, useListItem } from "@/components/list-item-state";
import { MapLink } from "@/components/map-link";
import { Notice } from "@/components/notice";
import { Property, PropertyList } from "@/components/property-list";
import { Section } from "@/components/section";
import { RelativeTimestamp } from "@/components/timestamp";
import { useRegionFormats } from "@/components/use-region-formats";
import { useReviewer } from "@/state/auth-store";
import { markEventsSeen } from "@/state/seen-events-store";

const LATE_DELIVERY_THRESHOLD_MS = 60_000;

export function SafetyEventDrawer() {
  const { t } = useTranslation();
  const reviewer = useReviewer();
  const event = useListItem();

  useEffect(() => {
    if (event) markEventsSeen(reviewer.id, [event.id]);
  }, [event, reviewer.id]);

  return (
    <Drawer title={t(event ? `safety.kinds.${event.kind}` : "safety.event")}>
      {event ? (
        <JobDetail jobId={event.jobId} isClosable={false}>
          <EventSection event={event} />
        </JobDetail>
      ) : (
        <MissingListItem />
      )}
    </Drawer>
  );
}

function EventSection({ event }) {
  const { t } = useTranslation();
  const { formatDateTime } = useRegionFormats();
  const delayMs = Date.parse(event.receivedAt) - Date.parse(event.at);
  return (
    <Section title={t("safety.raisedBy")}>
      <JobParty job={event.job} userId={event.userId} />
      <PropertyList>
        <Property label={t("safety.position")}>
          {event.lat === null ? t("safety.noPosition") : <MapLink position={event} />}
        </Property>
        <Property label={t("safety.time")}>
          <RelativeTimestamp value={event.at} />
        </Property>
      </PropertyList>
      <p className="caption">{t(`safety.caveat.${event.kind}`)}</p>
      {delayMs > LATE_DELIVERY_THRESHOLD_MS && (
        <Notice tone="warning">
          {t("safety.receivedLate", { time: formatDateTime(event.receivedAt) })}
        </Notice>
      )}
    </Section>
  );
}
