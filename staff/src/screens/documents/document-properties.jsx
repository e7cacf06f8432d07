import { useTranslation } from "react-i18next";

import { Property, PropertyList } from "@/components/property-list";
import { useRegionFormats } from "@/components/use-region-formats";
import { VehicleSummary } from "@/components/vehicle-summary";
import { formatDate, formatName } from "@/i18n/formats";

export function DocumentProperties({ provider, document, includesVehicle }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPhone } = useRegionFormats();
  const reviewer = provider.actions
    .map((action) => action.reviewer)
    .find((user) => user?.id === document.reviewedBy);
  return (
    <PropertyList>
      <Property label={t("review.profileName")}>
        <strong>{formatName(provider.user)}</strong>
      </Property>
      <Property label={t("review.expiryDate")}>
        {document.expiresAt && <strong>{formatDate(document.expiresAt)}</strong>}
      </Property>
      <Property label={t("review.number")}>
        {document.phone && formatPhone(document.phone)}
      </Property>
      <Property label={t("vehicle.title")}>
        {includesVehicle && <VehicleSummary vehicle={provider.vehicle} />}
      </Property>
      <Property label={t("documents.sent")}>{formatDateTime(document.createdAt)}</Property>
      <Property label={t("review.reviewedBy")}>{reviewer && formatName(reviewer)}</Property>
      <Property label={t("review.rejectReason")} isFullWidth>
        {document.rejectReason}
      </Property>
    </PropertyList>
  );
}
