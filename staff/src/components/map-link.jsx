import { ExternalLink } from "lucide-react";
import { useTranslation } from "react-i18next";

import { formatCoordinates } from "@/i18n/formats";

export function MapLink({ position }) {
  const { t } = useTranslation();
  const url = `https://www.google.com/maps/search/?api=1&query=${position.lat},${position.lng}`;
  return (
    <span className="lines">
      {formatCoordinates(position)}
      <a className="external-link" href={url} target="_blank" rel="noreferrer">
        {t("common.openMaps")}
        <ExternalLink />
      </a>
    </span>
  );
}
