import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { FieldMessage } from "@/components/form/field-message";
import { ExpandableImage } from "@/components/photo/expandable-image";
import { Row } from "@/components/row";
import { colors, gradients, iconSizes, radii, spacing, tones } from "@/design/tokens";
import { getErrorMessage } from "@/i18n/error-messages";
import { formatDay, formatTime } from "@/i18n/formats";
import { discardEntry, retryEntry } from "@/outbox/outbox";

const STATUS_APPEARANCES = {
  received: { tone: "muted" },
  sent: { tone: "muted", icon: Check },
  sending: { tone: "muted", icon: Clock },
  queued: { tone: "warning", icon: Clock },
  failed: { tone: "error", icon: CircleAlert }
};

/** @param {{ row: import("./chat-rows").ChatRow, otherPartyName: string }} props */
export function MessageBubble({ row, otherPartyName }) {
  const { t } = useTranslation("chat");
  const isOwn = row.status !== "received";
  const hasPhoto = Boolean(row.imageUrl || row.photoUri);

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {row.startsDay && (
        <AppText variant="label" tone="muted" style={styles.day}>
          {formatDay(row.sentAt)}
        </AppText>
      )}
      <View
        style={[styles.bubble, isOwn ? styles.own : styles.other, hasPhoto && styles.photoBubble]}
      >
        {hasPhoto && (
          <ExpandableImage
            // The list recycles rows, and an open viewer must not pass to another message.
            key={row.id}
            url={row.imageUrl}
            localUri={row.photoUri}
            label={t("photo.label")}
            style={styles.photo}
          />
        )}
        {Boolean(row.text) && (
          <AppText
            selectable
            accessibilityLabel={`${isOwn ? t("you") : otherPartyName}: ${row.text}`}
          >
            {row.text}
          </AppText>
        )}
        <MessageStatus status={row.status} sentAt={row.sentAt} />
      </View>
      <FieldMessage error={row.error && getErrorMessage(row.error)} />
      <UnsentActions row={row} />
    </View>
  );
}

function MessageStatus({ status, sentAt }) {
  const { t } = useTranslation("chat", { keyPrefix: "status" });
  const { tone, icon: Icon } = STATUS_APPEARANCES[status];
  const text = status === "received" || status === "sent" ? formatTime(sentAt) : t(status);

  return (
    <Row
      accessible
      accessibilityLabel={status === "sent" ? `${t("sent")}, ${text}` : text}
      gap={spacing.xxs}
      style={styles.status}
    >
      <AppText variant="caption" tone={tone}>
        {text}
      </AppText>
      {Icon && <Icon color={tones[tone].color} size={iconSizes.sm} />}
    </Row>
  );
}

function UnsentActions({ row: { id, status, photoUri } }) {
  const { t } = useTranslation("chat");
  // On a weak connection, a photo can hold back the text that is queued after it.
  const canDiscard = status === "failed" || (status === "queued" && Boolean(photoUri));
  if (!canDiscard) return null;

  return (
    <Row wrap gap={spacing.xs}>
      <Button variant="text" tone="muted" label={t("discard")} onPress={() => discardEntry(id)} />
      {status === "failed" && (
        <Button variant="text" label={t("common:retry")} onPress={() => retryEntry(id)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", gap: spacing.xxs, paddingVertical: 3 },
  ownRow: { alignItems: "flex-end" },
  day: { alignSelf: "center", paddingVertical: spacing.xs },
  bubble: {
    maxWidth: "84%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border
  },
  own: {
    borderBottomRightRadius: spacing.xxs,
    backgroundColor: `${gradients.primary[0]}59`
  },
  other: {
    borderBottomLeftRadius: spacing.xxs,
    backgroundColor: colors.card
  },
  photoBubble: { width: 240 },
  photo: {
    height: 180,
    marginHorizontal: -spacing.xs,
    marginTop: -spacing.xxs,
    marginBottom: spacing.xxs
  },
  status: { alignSelf: "flex-end" }
});
