import { useTranslation } from "react-i18next";

import { MapLink } from "@/components/map-link";
import { Person, PhoneLink } from "@/components/person";
import { Property, PropertyList } from "@/components/property-list";
import { Section } from "@/components/section";
import { RelativeTimestamp } from "@/components/timestamp";
import { VehicleSummary } from "@/components/vehicle-summary";

export function JobParties({ job }) {
  const { t } = useTranslation();
  return (
    <Section title={t("jobs.parties")}>
      {["customer", "provider"].map((role) => (
        <div key={role} className="split-row">
          <Person user={job[role]} detail={t(`roles.${role}`)} />
          <PhoneLink phone={job[role].phone} />
        </div>
      ))}
      <VehicleSummary vehicle={job.vehicle} />
      {job.providerPosition && (
        <PropertyList>
          <Property label={t("jobs.providerPosition")}>
            <MapLink position={job.providerPosition} />
          </Property>
          <Property label={t("jobs.positionTime")}>
            <RelativeTimestamp value={job.providerPosition.at} />
          </Property>
        </PropertyList>
      )}
    </Section>
  );
}
