import { StyleSheet } from "react-native";

import { useJobAction } from "@/api/jobs";
import { colors, radii, spacing } from "@/design/tokens";

import { ReasonButton } from "./reason-button";

const REASON_KEYS = {
  customer: ["plansChanged", "longWait", "wrongVehicle"],
  provider: ["customerAbsent", "vehicleProblem", "pickupUnreachable"]
};

/** A button over the map that asks for the required reason, then cancels the job. */
export function CancelJobButton({ job }) {
  const cancelJob = useJobAction(job.id, "cancel");
  return (
    <ReasonButton
      job={job}
      textKey="cancel"
      reasonKeys={REASON_KEYS[job.role]}
      onConfirm={(reason) => cancelJob.mutateAsync({ reason })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.floating
  }
});
