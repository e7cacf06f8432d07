import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";

import { useMarkThreadRead, useUnreadCount } from "@/api/threads";
import { useAnnouncement } from "@/components/use-announcement";

/** Announces `message`, the newest one received, and marks it read once the user can see it. */
export function useReadReceipt(threadId, message) {
  const { mutate: markThreadRead } = useMarkThreadRead(threadId);
  const hasUnreadMessages = useUnreadCount(threadId) > 0;
  const isScreenFocused = useIsFocused();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  const unreadMessage = hasUnreadMessages && isScreenFocused && isForeground ? message : undefined;
  const sentAt = unreadMessage?.sentAt;

  useAnnouncement(unreadMessage?.text);
  useEffect(() => {
    if (sentAt) markThreadRead(sentAt);
  }, [sentAt, markThreadRead]);
}
