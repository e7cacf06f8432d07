import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/card";
import { RequestOverview } from "@/components/request/request-overview";
import { StatusPill } from "@/components/status-pill";
import { useFormats } from "@/components/use-formats";

export function NearbyRequestCard({ request }) {
  const { t } = useTranslation("providerHome");
  const { formatPrice } = useFormats();
  const { myOffer } = request;
  return (
    <Card onPress={() => router.navigate(`/nearby/${request.id}`)}>
      <RequestOverview request={request} isCompact />
      {myOffer?.status === "pending" && (
        <StatusPill
          tone="warning"
          icon={Hourglass}
          label={t("pendingOffer", { price: formatPrice(myOffer.price) })}
        />
      )}
    </Card>
  );
}
