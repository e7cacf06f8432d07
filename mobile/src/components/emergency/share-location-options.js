import MessageCircle from "lucide-react-native/icons/message-circle";
import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useMe } from "@/api/account";
import { useConfig } from "@/api/config";
import { AppText } from "@/components/app-text";
import { FieldMessage } from "@/components/form/field-message";
import { useOtherParty } from "@/components/job/use-other-party";
import { ListRow } from "@/components/list/list-row";
import { spacing } from "@/design/tokens";

import { openMessageDraft } from "./open-message-draft";
import { buildShareMessage } from "./share-message";
import { useSafetyLog } from "./use-safety-log";

/** A WhatsApp button per emergency contact, and the system share sheet for anyone else. */
export function ShareLocationOptions({ job }) {
  const { t } = useTranslation("emergency", { keyPrefix: "share" });
  const { shareUrlPrefix } = useConfig().data;
  const contacts = useMe().data?.emergencyContacts ?? [];
  const { name: otherPartyName } = useOtherParty(job);
  const logSafetyEvent = useSafetyLog(job);
  const [hasFailed, setHasFailed] = useState(false);

  function shareLocation(phone) {
    const { position, at } = logSafetyEvent("share");
    const url = shareUrlPrefix + job.shareToken;
    const message = buildShareMessage({ job, otherPartyName, url, position, at });
    setHasFailed(false);
    openMessageDraft({ message, phone }).catch(() => setHasFailed(true));
  }

  return (
    <View style={styles.options}>
      <AppText accessibilityRole="header" variant="heading">
        {t("title")}
      </AppText>
      <FieldMessage error={hasFailed && t("failed")} hint={t("hint")} />
      {contacts.map(({ id, label, phone }) => (
        <ListRow
          key={id}
          icon={MessageCircle}
          tone="success"
          title={label}
          subtitle={t("contactHint")}
          accessibilityLabel={t("contactLabel", { name: label })}
          onPress={() => shareLocation(phone)}
        />
      ))}
      <ListRow
        icon={Share2}
        tone="live"
        title={t(contacts.length > 0 ? "other" : "anyone")}
        subtitle={t("otherHint")}
        accessibilityLabel={t("otherLabel")}
        onPress={() => shareLocation(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.xxs }
});
