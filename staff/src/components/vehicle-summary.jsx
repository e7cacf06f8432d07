import { useTranslation } from "react-i18next";

import { formatVehicle } from "@/i18n/formats";

export function VehicleSummary({ vehicle }) {
  const { t } = useTranslation();
  if (!vehicle) return <span className="muted">{t("vehicle.none")}</span>;
  return (
    <span className="cluster">
      <span className="plate">{vehicle.plate}</span>
      {formatVehicle(vehicle)}
    </span>
  );
}
