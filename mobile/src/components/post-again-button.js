import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { startRequestDraft } from "@/state/request-draft-store";

import { Button } from "./button";

/** Opens New request, prefilled from `request`. */
export function PostAgainButton({ request }) {
  const { t } = useTranslation("job");

  function handlePress() {
    const { service, pickup, dropoff, stops, notes, offeredPrice } = request;
    startRequestDraft({ service, pickup, dropoff, stops, notes, offeredPrice });
    router.replace("/requests/new");
  }

  return <Button label={t("postAgain")} onPress={handlePress} />;
}
