import Lock from "lucide-react-native/icons/lock";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getServerTime } from "@/api/server-clock";
import { useThread } from "@/api/threads";
import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { QueryScreen } from "@/components/layout/query-screen";
import { Screen } from "@/components/layout/screen";
import { Avatar } from "@/components/person/avatar";
import { Row } from "@/components/row";
import { colors, iconSizes, spacing } from "@/design/tokens";
import { getFirstName } from "@/i18n/formats";
import { enqueueWrite } from "@/outbox/outbox";

import { Composer } from "./composer";
import { MessageList } from "./message-list";

export function ChatScreen({ threadId }) {
  const threadQuery = useThread(threadId);
  return <QueryScreen query={threadQuery}>{(thread) => <Chat thread={thread} />}</QueryScreen>;
}

/** @param {{ thread: import("@/api/schema").ThreadDetail }} props */
function Chat({ thread }) {
  const { t } = useTranslation("chat");
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef(null);
  const { otherParty, isReadOnly } = thread;
  const otherPartyName = getFirstName(otherParty);

  function sendMessage(content) {
    const sentAt = new Date(getServerTime()).toISOString();
    enqueueWrite("chatMessage", { ...content, threadId: thread.id, sentAt });
    listRef.current?.scrollToEnd();
  }

  return (
    // The list must shrink with the keyboard, which Screen's sticky footer would only cover.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <Screen
        hasBackButton
        scrollable={false}
        title={otherPartyName}
        offlineMessage={t("offline")}
        headerAction={<Avatar name={otherParty.name} photoUrl={otherParty.photoUrl} size={44} />}
      >
        {!isReadOnly && (
          <Row gap={spacing.xs} style={styles.notice}>
            <ShieldCheck color={colors.success} size={iconSizes.sm} />
            <AppText variant="caption" tone="muted" style={styles.fill}>
              {t("masking")}
            </AppText>
          </Row>
        )}
        <MessageList ref={listRef} thread={thread} otherPartyName={otherPartyName} />
        <View style={[styles.footer, { paddingBottom: bottom + spacing.xs }]}>
          {isReadOnly ? (
            <Banner
              tone="muted"
              icon={Lock}
              message={t(thread.jobId ? "readOnly.job" : "readOnly.request")}
            />
          ) : (
            <Composer thread={thread} onSend={sendMessage} />
          )}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border
  },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.xs }
});
