import { StyleSheet, View } from "react-native";

import { ChatButton } from "@/components/chat-button";
import { CallEmergencyButton } from "@/components/emergency/call-emergency-button";
import { useOtherParty } from "@/components/job/use-other-party";
import { Row } from "@/components/row";
import { spacing } from "@/design/tokens";

/** A job can be completed while its parties are still together, so help stays within reach. */
export function HelpActions({ job }) {
  const { firstName } = useOtherParty(job);
  return (
    <Row gap={spacing.xs} style={styles.actions}>
      <View style={styles.callButton}>
        <CallEmergencyButton job={job} />
      </View>
      <ChatButton threadId={job.threadId} name={firstName} />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: "stretch", alignItems: "flex-start" },
  callButton: { flex: 1 }
});
