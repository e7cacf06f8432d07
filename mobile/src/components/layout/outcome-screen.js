import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { navigateHome } from "@/components/navigate-home";
import { useAnnouncement } from "@/components/use-announcement";

import { Screen } from "./screen";

/** Says how a request or a job ended. `action` is an optional primary button. */
export function OutcomeScreen({ action, ...emptyStateProps }) {
  const { t } = useTranslation("job");
  useAnnouncement(emptyStateProps.title);

  const footer = (
    <>
      {action}
      <Button variant={action ? "secondary" : "primary"} label={t("done")} onPress={navigateHome} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState {...emptyStateProps} />
    </Screen>
  );
}
