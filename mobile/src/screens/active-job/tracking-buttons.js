import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { Share, StyleSheet } from "react-native";

import { useConfig } from "@/api/config";
import { Button } from "@/components/button";
import { TimelineButton } from "@/components/job/timeline-button";
import { Row } from "@/components/row";
import { spacing } from "@/design/tokens";

/** Opens a shipment's timeline, or hands the recipient's link to the system share sheet. */
export function TrackingButtons({ job }) {
  const { t } = useTranslation("shipment", { keyPrefix: "share" });
  const { shareUrlPrefix } = useConfig().data;
  const message = t("message", { url: shareUrlPrefix + job.recipientToken });

  return (
    <Row wrap gap={spacing.xs}>
      <TimelineButton job={job} style={styles.button} />
      <Button
        compact
        variant="secondary"
        icon={Share2}
        label={t("open")}
        accessibilityLabel={t("label")}
        onPress={() => Share.share({ message })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 }
});
