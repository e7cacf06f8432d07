import { Redirect } from "expo-router";
import TimerOff from "lucide-react-native/icons/timer-off";
import { useTranslation } from "react-i18next";

import { useRequest } from "@/api/requests";
import { Banner } from "@/components/banner";
import { ChatButton } from "@/components/chat-button";
import { navigateBack } from "@/components/layout/back-button";
import { MapScreen } from "@/components/layout/map-screen";
import { OutcomeScreen } from "@/components/layout/outcome-screen";
import { QueryScreen } from "@/components/layout/query-screen";
import { RequestNotes } from "@/components/request/request-notes";
import { RequestOverview } from "@/components/request/request-overview";
import { BlockUserRow } from "@/components/trust/block-user-row";
import { useFormats } from "@/components/use-formats";
import { getFirstName } from "@/i18n/formats";
import { useCurrentPosition } from "@/location/use-current-position";

import { OfferActions } from "./offer-actions";
import { PendingOffer } from "./pending-offer";

export function RequestDetailScreen({ requestId }) {
  const requestQuery = useRequest(requestId);
  const { data: request, error } = requestQuery;

  if (request?.jobId) return <Redirect href={`/jobs/${request.jobId}`} />;
  // A closed request is readable only by the provider who won it.
  if (error?.status === 404) return <ClosedRequest hadPendingOffer={hasPendingOffer(request)} />;
  return <QueryScreen query={requestQuery}>{() => <OpenRequest request={request} />}</QueryScreen>;
}

function OpenRequest({ request }) {
  const { t } = useTranslation("requestDetail");
  const { formatPrice } = useFormats();
  const { data: ownPosition } = useCurrentPosition();
  const { pickup, stops, dropoff, customer, myOffer } = request;
  const fitPoints = [ownPosition, pickup, ...stops, dropoff].filter(Boolean);

  return (
    <MapScreen
      hasBackButton
      offlineMessage={t("offline")}
      headerAction={
        myOffer && <ChatButton floating threadId={myOffer.threadId} name={getFirstName(customer)} />
      }
      mapProps={{ pickup, stops, dropoff, ownPosition, fitPoints }}
      footer={
        hasPendingOffer(request) ? (
          <PendingOffer offer={myOffer} />
        ) : (
          <OfferActions request={request} />
        )
      }
    >
      {myOffer?.status === "rejected" && (
        <Banner message={t("rejected", { price: formatPrice(myOffer.price) })} />
      )}
      <RequestOverview request={request} />
      <RequestNotes notes={request.notes} />
      <BlockUserRow person={customer} onBlocked={navigateBack} />
    </MapScreen>
  );
}

function ClosedRequest({ hadPendingOffer }) {
  const { t } = useTranslation("requestDetail", {
    keyPrefix: hadPendingOffer ? "lapsed" : "closed"
  });
  return <OutcomeScreen icon={TimerOff} tone="warning" title={t("title")} message={t("message")} />;
}

function hasPendingOffer(request) {
  return request?.myOffer?.status === "pending";
}
