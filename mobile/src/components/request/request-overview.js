import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text";
import { PersonSummary } from "@/components/person/person-summary";
import { Row } from "@/components/row";
import { ShipmentCard } from "@/components/shipment/shipment-card";
import { SchedulePill, ShipmentPills } from "@/components/shipment/shipment-pills";
import { StatusPill } from "@/components/status-pill";
import { useFormats } from "@/components/use-formats";
import { spacing } from "@/design/tokens";

import { RouteSummary } from "./route-summary";
import { SERVICE_ICONS } from "./services";

/**
 * What a provider sees before offering: customer, price, route, distances and shipment.
 *
 * @param {{ request: import("@/api/schema").RequestDetail, isCompact?: boolean }} props
 */
export function RequestOverview({ request, isCompact }) {
  const { t } = useTranslation();
  const { formatPrice, formatDistance, formatDuration } = useFormats();
  const tripFacts = [
    t(`services.${request.service}`),
    formatDistance(request.distanceKm),
    formatDuration(request.durationMin)
  ];

  return (
    <>
      <PersonSummary
        person={request.customer}
        trailing={<AppText variant="price">{formatPrice(request.offeredPrice)}</AppText>}
      />
      <RouteSummary {...request} numberOfLines={isCompact ? 1 : 5} />
      <Row wrap gap={spacing.xs}>
        {request.pickupDistanceKm !== null && (
          <StatusPill
            tone="live"
            icon={Navigation}
            label={t("requestDetail:pickupDistance", {
              distance: formatDistance(request.pickupDistanceKm)
            })}
          />
        )}
        <StatusPill icon={SERVICE_ICONS[request.service]} label={tripFacts.join(" · ")} />
        {isCompact ? <ShipmentPills request={request} /> : <SchedulePill request={request} />}
      </Row>
      {!isCompact && <ShipmentCard request={request} />}
    </>
  );
}
