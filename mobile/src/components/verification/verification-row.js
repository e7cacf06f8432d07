import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useProvider } from "@/api/provider";
import { ListRow } from "@/components/list/list-row";

import { STAGE_APPEARANCES } from "./appearance";
import { summarizeVerification } from "./checklist";

/** A menu row that shows the verification stage and opens the checklist. */
export function VerificationRow() {
  const { t } = useTranslation("onboarding");
  const { data: provider } = useProvider();
  const stage = provider && summarizeVerification(provider).stage;

  return (
    <ListRow
      {...STAGE_APPEARANCES[stage ?? "notStarted"]}
      title={t("menuTitle")}
      subtitle={stage && t(`stages.${stage}.title`)}
      onPress={() => router.navigate("/onboarding")}
    />
  );
}
