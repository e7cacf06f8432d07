import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useOpenJobs } from "@/api/jobs";
import { Chip } from "@/components/chip";
import { spacing } from "@/design/tokens";

/** One-tap messages for the user's role and the thread's phase. */
export function QuickReplies({ thread, onSelect }) {
  const { t } = useTranslation("chat", { keyPrefix: "quickReplies" });
  const { data: openJobs } = useOpenJobs(thread.role);
  if (!openJobs) return null;

  const replies = t(`${getThreadPhase(thread, openJobs)}.${thread.role}`, { returnObjects: true });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {Object.values(replies).map((text) => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ScrollView>
  );
}

function getThreadPhase({ jobId }, openJobs) {
  if (!jobId) return "offer";
  const job = openJobs.find(({ id }) => id === jobId);
  if (!job) return "closed";
  return job.isActive ? "active" : "scheduled";
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.md },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md }
});
