import { useTranslation } from "react-i18next";

import { EnlargeImageButton } from "@/components/enlarge-image-button";
import { Property, PropertyList } from "@/components/property-list";
import { Section } from "@/components/section";
import { useRegionFormats } from "@/components/use-region-formats";

export function JobOverview({ job }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPrice } = useRegionFormats();
  const { request } = job;
  return (
    <Section title={t(`services.${request.service}`)}>
      <PropertyList>
        <Property label={t("jobs.pickup")}>{request.pickup.label}</Property>
        <Property label={t("jobs.dropoff")}>{request.dropoff.label}</Property>
        <Property label={t("jobs.stops")} isFullWidth>
          {request.stops.map((stop) => stop.label).join(" → ")}
        </Property>
        <Property label={t("jobs.agreedPrice")}>
          <strong>{formatPrice(job.agreedPrice)}</strong>
        </Property>
        <Property label={t("jobs.referencePrice")}>{formatPrice(request.referencePrice)}</Property>
        <Property label={t("jobs.scheduledFor")}>
          {request.scheduledAt && formatDateTime(request.scheduledAt)}
        </Property>
        <Property label={t("jobs.weight")}>
          {request.weightKg && t("common.kilograms", { value: request.weightKg })}
        </Property>
        <Property label={t("jobs.recipient")}>{request.recipientName}</Property>
        <Property label={t("jobs.notes")} isFullWidth>
          {request.notes}
        </Property>
        {job.hasIncident && job.proofPhotoUrl && (
          <Property label={t("jobs.proofPhoto")} isFullWidth>
            <EnlargeImageButton url={job.proofPhotoUrl} label={t("jobs.proofPhoto")} hasThumbnail />
          </Property>
        )}
      </PropertyList>
    </Section>
  );
}
