import CircleX from "lucide-react-native/icons/circle-x";

import { OutcomeScreen } from "@/components/layout/outcome-screen";
import { PostAgainButton } from "@/components/request/post-again-button";
import { ReportButton } from "@/components/trust/report-button";

import { useCancellationText } from "./use-cancellation-text";

export function CancelledJobScreen({ job }) {
  const { title, message } = useCancellationText(job);

  return (
    <OutcomeScreen
      icon={CircleX}
      tone="warning"
      title={title}
      message={message}
      action={job.role === "customer" && <PostAgainButton request={job.request} />}
    >
      <ReportButton job={job} />
    </OutcomeScreen>
  );
}
