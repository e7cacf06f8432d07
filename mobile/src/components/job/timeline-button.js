import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";

export function TimelineButton({ job, style }) {
  const { t } = useTranslation("history");
  return (
    <Button
      compact
      variant="secondary"
      icon={ListChecks}
      label={t("timeline.title")}
      onPress={() => router.navigate(`/jobs/${job.id}/detail`)}
      style={style}
    />
  );
}
