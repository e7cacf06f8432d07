import { Card } from "@/components/card";
import { RouteMap } from "@/components/request/route-map";
import { RouteSummary } from "@/components/request/route-summary";
import { Row } from "@/components/row";
import { StatusPill } from "@/components/status-pill";
import { formatDistance } from "@/i18n/formats";

export function RouteCard({ request }) {
  return (
    <Card>
      <RouteMap request={request} height={140} />
      <RouteSummary {...request} />
      <Row>
        <StatusPill label={formatDistance(request.distanceKm)} />
      </Row>
    </Card>
  );
}
