import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { navigateHome } from "./navigate-home";
import { Screen } from "./screen";
import { useAnnouncement } from "./use-announcement";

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
