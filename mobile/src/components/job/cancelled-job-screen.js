import CircleX from "lucide-react-native/icons/circle-x";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { OutcomeScreen } from "@/components/outcome-screen";
import { PostAgainButton } from "@/components/post-again-button";
import { navigateToReport } from "@/components/trust/job-trust-menu";

import { useCancellationText } from "./use-cancellation-text";

export function CancelledJobScreen({ job }) {
  const { t } = useTranslation("trust");
  const { title, message } = useCancellationText(job);

  return (
    <OutcomeScreen
      icon={CircleX}
      tone="warning"
      title={title}
      message={message}
      action={job.role === "customer" && <PostAgainButton request={job.request} />}
    >
      <Button variant="text" label={t("report.title")} onPress={() => navigateToReport(job)} />
    </OutcomeScreen>
  );
}
