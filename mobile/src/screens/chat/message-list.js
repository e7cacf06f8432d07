import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { loadNextPage } from "@/api/paging";
import { useMessages } from "@/api/threads";
import { EmptyState } from "@/components/empty-state";
import { PageStatus } from "@/components/list/page-status";
import { RecyclingList } from "@/components/list/recycling-list";
import { QueryState } from "@/components/query-state";
import { spacing } from "@/design/tokens";
import { useOutboxEntries } from "@/outbox/outbox-store";
import { useAuthStore } from "@/state/auth-store";

import { buildChatRows } from "./chat-rows";
import { MessageBubble } from "./message-bubble";
import { useReadReceipt } from "./use-read-receipt";

// The list follows new messages and the keyboard only while it is scrolled to near its end.
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function MessageList({ ref, thread, otherPartyName }) {
  const { t } = useTranslation("chat", { keyPrefix: "empty" });
  const userId = useAuthStore((state) => state.userId);
  const messagesQuery = useMessages(thread.id);
  const entries = useOutboxEntries(
    ({ kind, payload }) => kind === "chatMessage" && payload.threadId === thread.id
  );
  const messages = messagesQuery.data ?? [];
  const rows = buildChatRows({ messages, entries, userId });
  useReadReceipt(
    thread.id,
    messages.find(({ senderId }) => senderId !== userId)
  );

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <QueryState query={messagesQuery}>
          {() => (
            <EmptyState
              icon={MessagesSquare}
              title={t("title")}
              message={!thread.isReadOnly && t("message")}
            />
          )}
        </QueryState>
      </ScrollView>
    );
  }

  return (
    <RecyclingList
      ref={ref}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <MessageBubble row={item} otherPartyName={otherPartyName} />}
      ListHeaderComponent={<PageStatus query={messagesQuery} />}
      onStartReached={() => loadNextPage(messagesQuery)}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  emptyContent: { flexGrow: 1 }
});
