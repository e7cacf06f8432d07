import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Banner } from "@/components/banner";

export function CameraDeniedBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      message={t("photo.cameraDenied")}
      actionLabel={t("openSettings")}
      onAction={() => Linking.openSettings()}
    />
  );
}
