import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/icon-button";

/** Pops the current screen, or opens Home when a link opened the app on this screen. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function BackButton({ onPress = navigateBack, floating }) {
  const { t } = useTranslation();
  return <IconButton icon={ArrowLeft} label={t("back")} floating={floating} onPress={onPress} />;
}
