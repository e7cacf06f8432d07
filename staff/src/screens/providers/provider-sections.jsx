import { useTranslation } from "react-i18next";
import { Link } from "react-router";

import { EnlargeImageButton } from "@/components/enlarge-image-button";
import { PhoneLink } from "@/components/person";
import { Property, PropertyList } from "@/components/property-list";
import { Section } from "@/components/section";
import { Pill, StatusPill } from "@/components/status-pill";
import { Timeline, TimelineEntry } from "@/components/timeline";
import { VehicleSummary } from "@/components/vehicle-summary";
import { formatDate, formatName, formatServices } from "@/i18n/formats";

export function ProviderProfile({ provider }) {
  const { t } = useTranslation();
  const { phone, photoUrl, ratingAvg, ratingCount } = provider.user;
  const blockedServices = provider.services.filter(
    (service) => !provider.eligibleServices.includes(service)
  );
  return (
    <Section title={t("providers.profile")}>
      <div className="photo-row">
        {photoUrl && (
          <EnlargeImageButton url={photoUrl} label={t("review.profilePhoto")} hasThumbnail />
        )}
        <PropertyList>
          <Property label={t("signIn.phone")}>
            <PhoneLink phone={phone} />
          </Property>
          <Property label={t("providers.rating")}>
            {t("providers.ratingValue", { rating: ratingAvg ?? 0, count: ratingCount })}
          </Property>
          <Property label={t("providers.services")}>{formatServices(provider.services)}</Property>
          <Property label={t("providers.trips")}>{String(provider.tripCount)}</Property>
          <Property label={t("providers.blockedServices")} isFullWidth>
            {provider.status === "verified" && formatServices(blockedServices)}
          </Property>
        </PropertyList>
      </div>
    </Section>
  );
}

export function ProviderVehicle({ vehicle }) {
  const { t } = useTranslation();
  return (
    <Section title={t("vehicle.title")}>
      <div className="photo-row">
        {vehicle?.photoUrl && (
          <EnlargeImageButton url={vehicle.photoUrl} label={t("vehicle.title")} hasThumbnail />
        )}
        <div className="stack">
          <VehicleSummary vehicle={vehicle} />
          {vehicle && (
            <PropertyList>
              <Property label={t("vehicle.kind")}>{t(`vehicle.kinds.${vehicle.kind}`)}</Property>
              <Property label={t("vehicle.capacity")}>
                {t("common.kilograms", { value: vehicle.capacityKg })}
              </Property>
            </PropertyList>
          )}
        </div>
      </div>
    </Section>
  );
}

export function DocumentList({ provider }) {
  const { t } = useTranslation();
  return (
    <Section title={t("documents.title")}>
      <ul className="document-list">
        {provider.checklist.map((item) => (
          <DocumentRow key={item.type} item={item} />
        ))}
      </ul>
    </Section>
  );
}

function DocumentRow({ item: { type, current, submission, expiresSoon } }) {
  const { t } = useTranslation();
  const document = submission ?? current;
  const name = t(`documentTypes.${type}`);
  return (
    <li className="split-row">
      <span className="lines">
        {document ? (
          <Link to={`/documents/${document.providerId}`} state={{ documentId: document.id }}>
            {name}
          </Link>
        ) : (
          name
        )}
        {current?.expiresAt && (
          <span className="caption">
            {t("providers.validThrough", { date: formatDate(current.expiresAt) })}
          </span>
        )}
      </span>
      <span className="cluster">
        {expiresSoon && <Pill tone="warning">{t("providers.expiresSoon")}</Pill>}
        {current && submission && <StatusPill kind="documentStatus" status={current.status} />}
        <StatusPill kind="documentStatus" status={document?.status ?? "missing"} />
      </span>
    </li>
  );
}

export function ActionHistory({ actions }) {
  const { t } = useTranslation();
  return (
    <Section title={t("history.title")}>
      {actions.length === 0 ? (
        <p className="muted">{t("history.empty")}</p>
      ) : (
        <Timeline>
          {actions.map(({ id, kind, documentType, reviewer, reason, createdAt }) => (
            <TimelineEntry
              key={id}
              title={t(`history.kinds.${kind}`, {
                document: documentType && t(`documentTypes.${documentType}`)
              })}
              timestamp={createdAt}
              author={reviewer ? formatName(reviewer) : t("history.operator")}
              note={reason}
            />
          ))}
        </Timeline>
      )}
    </Section>
  );
}
