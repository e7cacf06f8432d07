import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ErrorBanner } from "@/components/error-banner";
import { ListRow } from "@/components/list/list-row";
import { StatusPill } from "@/components/status-pill";
import { useAnnouncement } from "@/components/use-announcement";
import { colors } from "@/design/tokens";
import { discardEntry, retryEntry } from "@/outbox/outbox";

import { useOtherParty } from "./use-other-party";

export function UnsentPickUp() {
  const { t } = useTranslation("job", { keyPrefix: "unsent" });
  useAnnouncement(t("pickUp"));
  return <StatusPill icon={CloudUpload} label={t("pickUp")} style={styles.pill} />;
}

export function UnsentCompletion({ job, isWaiting }) {
  const { t } = useTranslation("job", { keyPrefix: "unsent" });
  const { firstName } = useOtherParty(job);
  const title = t(isWaiting ? "waiting" : "sending");
  useAnnouncement(title);

  return (
    <Card tone="live">
      <ListRow
        icon={CloudUpload}
        tone="live"
        title={title}
        subtitle={isWaiting ? t("completion", { name: firstName }) : undefined}
        trailing={!isWaiting && <ActivityIndicator color={colors.live} />}
      />
    </Card>
  );
}

/** A step that failed permanently. Discarding it brings its button back. */
export function FailedStep({ entry }) {
  const { t } = useTranslation("job");
  return (
    <>
      <ErrorBanner error={entry.error} />
      <Button label={t("common:retry")} onPress={() => retryEntry(entry.id)} />
      <Button variant="secondary" label={t("unsent.redo")} onPress={() => discardEntry(entry.id)} />
    </>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: "flex-start" }
});
