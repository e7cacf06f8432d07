import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";

import { PersonSummary } from "@/components/person/person-summary";
import { ScalePressable } from "@/components/scale-pressable";
import { colors, iconSizes } from "@/design/tokens";

/**
 * The provider who made the offer `offerId`. A tap opens their checks, vehicle and ratings.
 *
 * @param {{ provider: import("@/api/schema").ProviderSummary, offerId: string }} props
 */
export function ProviderLink({ provider, offerId }) {
  const { t } = useTranslation("trust");
  return (
    <ScalePressable
      accessibilityHint={t("credentials.hint")}
      onPress={() => router.navigate(`/offers/${offerId}/provider`)}
    >
      <PersonSummary
        isVerified
        person={provider}
        detail={provider.tripCount > 0 && t("job:tripCount", { count: provider.tripCount })}
        trailing={<ChevronRight color={colors.textMuted} size={iconSizes.md} />}
      />
    </ScalePressable>
  );
}
