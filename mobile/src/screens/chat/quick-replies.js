import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/chip";
import { spacing } from "@/design/tokens";

/** One-tap messages for the user's role, before or after an offer is accepted. */
export function QuickReplies({ thread, onSelect }) {
  const { t } = useTranslation("chat", { keyPrefix: "quickReplies" });
  const replies = t(`${thread.jobId ? "job" : "request"}.${thread.role}`, { returnObjects: true });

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

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.md },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md }
});
