import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text";
import { Row } from "@/components/row";
import { spacing } from "@/design/tokens";
import { formatRating } from "@/i18n/formats";

import { StarIcon } from "./star-icon";

export function RatingSummary({ ratingAvg, ratingCount }) {
  const { t } = useTranslation();

  if (!ratingCount) {
    return (
      <AppText variant="caption" tone="muted">
        {t("noRatings")}
      </AppText>
    );
  }

  const rating = formatRating(ratingAvg);

  return (
    <Row
      accessible
      accessibilityLabel={t("rating", { rating, count: ratingCount })}
      gap={spacing.xxs}
    >
      <StarIcon isFilled />
      <AppText variant="label">{rating}</AppText>
      <AppText variant="caption" tone="muted">
        ({ratingCount})
      </AppText>
    </Row>
  );
}
