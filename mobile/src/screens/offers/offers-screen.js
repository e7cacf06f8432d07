import { Redirect } from "expo-router";
import CircleX from "lucide-react-native/icons/circle-x";
import Timer from "lucide-react-native/icons/timer";
import TimerOff from "lucide-react-native/icons/timer-off";
import { useTranslation } from "react-i18next";

import { useAcceptOffer } from "@/api/offers";
import { useRequest } from "@/api/requests";
import { OutcomeScreen } from "@/components/layout/outcome-screen";
import { QueryScreen } from "@/components/layout/query-screen";
import { Screen } from "@/components/layout/screen";
import { PostAgainButton } from "@/components/request/post-again-button";
import { StatusPill } from "@/components/status-pill";
import { useSecondsUntil } from "@/components/use-server-time";
import { LIMITED_FONT_SCALE } from "@/design/tokens";
import { formatCountdown } from "@/i18n/formats";

import { OfferList } from "./offer-list";

const EXPIRY_WARNING_SECONDS = 60;
// A scheduled request stays open for up to 30 days.
const MAX_COUNTDOWN_SECONDS = 30 * 60;

export function OffersScreen({ requestId }) {
  const requestQuery = useRequest(requestId);
  return (
    <QueryScreen query={requestQuery}>
      {(request) => <RequestOffers request={request} />}
    </QueryScreen>
  );
}

function RequestOffers({ request }) {
  const { t } = useTranslation("offers");
  const acceptOffer = useAcceptOffer(request.id);

  // The match event can precede the accept response, which is the only carrier of the PIN.
  const jobId = acceptOffer.data?.id ?? request.jobId;
  if (jobId && !acceptOffer.isPending) return <Redirect href={`/jobs/${jobId}`} />;

  if (request.status === "expired" || request.status === "cancelled") {
    return (
      <OutcomeScreen
        icon={request.status === "expired" ? TimerOff : CircleX}
        tone="warning"
        title={t(`${request.status}.title`)}
        message={t(`${request.status}.message`)}
        action={<PostAgainButton request={request} />}
      />
    );
  }

  return (
    <Screen
      hasBackButton
      scrollable={false}
      title={t("title")}
      offlineMessage={t("offline")}
      subtitle={t(`common:services.${request.service}`)}
      headerAction={<ExpiryCountdown expiresAt={request.expiresAt} />}
    >
      <OfferList
        request={request}
        acceptingOfferId={acceptOffer.isPending ? acceptOffer.variables : null}
        onAccept={acceptOffer.mutateAsync}
      />
    </Screen>
  );
}

function ExpiryCountdown({ expiresAt }) {
  const { t } = useTranslation("offers");
  const secondsLeft = useSecondsUntil(expiresAt);
  if (secondsLeft > MAX_COUNTDOWN_SECONDS) return null;

  return (
    <StatusPill
      icon={Timer}
      tone={secondsLeft > EXPIRY_WARNING_SECONDS ? "live" : "warning"}
      label={t("timeLeft", { countdown: formatCountdown(secondsLeft) })}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
    />
  );
}
