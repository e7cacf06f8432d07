import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useUnreadCount } from "@/api/threads";
import { colors, LIMITED_FONT_SCALE, radii, spacing } from "@/design/tokens";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

const MAX_BADGE_COUNT = 9;

/** Opens the chat with the person called `name`, and shows the number of unread messages. */
export function ChatButton({ threadId, name, floating }) {
  const { t } = useTranslation("chat");
  const unreadCount = useUnreadCount(threadId);

  return (
    <View>
      <IconButton
        icon={MessageCircle}
        label={t(unreadCount > 0 ? "openUnread" : "open", { name, count: unreadCount })}
        tone={unreadCount > 0 ? "live" : "default"}
        floating={floating}
        onPress={() => router.navigate(`/threads/${threadId}`)}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="label" maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={styles.count}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: -spacing.xxs,
    right: -spacing.xxs,
    minWidth: 20,
    minHeight: 20,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.live,
    pointerEvents: "none"
  },
  count: { color: colors.background }
});
