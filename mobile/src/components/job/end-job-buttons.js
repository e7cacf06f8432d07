import { StyleSheet } from "react-native";

import { Row } from "@/components/row";
import { spacing } from "@/design/tokens";
import { completeJob } from "@/outbox/job-progress";

import { ReasonButton } from "./reason-button";

const END_EARLY_REASON_KEYS = {
  customer: ["plansChanged", "feelsUnsafe", "vehicleProblem"],
  provider: ["customerAsked", "feelsUnsafe", "vehicleProblem"]
};
const UNDELIVERABLE_REASON_KEYS = ["recipientAbsent", "recipientRefused", "wrongAddress"];

/** The ways to close a started job that has failed. It renders nothing before the start. */
export function EndJobButtons({ job }) {
  if (!job.allowedActions.includes("end_early")) return null;

  return (
    <Row wrap gap={spacing.xs}>
      {job.allowedActions.includes("mark_undeliverable") && (
        <ReasonButton
          job={job}
          textKey="undeliverable"
          reasonKeys={UNDELIVERABLE_REASON_KEYS}
          onConfirm={(reason) => completeJob(job.id, { outcome: "undeliverable", reason })}
          style={styles.button}
        />
      )}
      <ReasonButton
        job={job}
        textKey="endEarly"
        reasonKeys={END_EARLY_REASON_KEYS[job.role]}
        onConfirm={(reason) => completeJob(job.id, { outcome: "ended_early", reason })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 }
});
