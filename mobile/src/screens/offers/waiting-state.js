import Radar from "lucide-react-native/icons/radar";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { RouteMap } from "@/components/request/route-map";

/** Shown until the first offer. The map lets the customer check the route in the meantime. */
export function WaitingState({ request }) {
  const { t } = useTranslation("offers", { keyPrefix: "empty" });
  return (
    <>
      <EmptyState
        icon={Radar}
        tone="live"
        title={t("title")}
        message={t(request.scheduledAt ? "scheduledMessage" : "message")}
      />
      <RouteMap request={request} height={280} />
    </>
  );
}
