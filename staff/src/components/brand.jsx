import { useTranslation } from "react-i18next";

import logoUrl from "@/assets/logo.svg";

export function Brand() {
  const { t } = useTranslation();
  return (
    <div className="media brand">
      <img src={logoUrl} alt="" width={40} height={40} />
      <span className="lines">
        <strong>Trato</strong>
        <span className="caption">{t("common.console")}</span>
      </span>
    </div>
  );
}
