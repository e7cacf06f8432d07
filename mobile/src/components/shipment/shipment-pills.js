import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Weight from "lucide-react-native/icons/weight";
import { useTranslation } from "react-i18next";

import { StatusPill } from "@/components/status-pill";
import { formatDateTime, formatWeight } from "@/i18n/formats";

/** The scheduled time and the load of `request`, where it has them. Place it in a wrapping Row. */
export function ShipmentPills({ request }) {
  const loadLabel = useLoadLabel(request);
  return (
    <>
      <SchedulePill request={request} />
      {Boolean(loadLabel) && <StatusPill icon={Weight} label={loadLabel} />}
    </>
  );
}

export function SchedulePill({ request: { scheduledAt } }) {
  if (!scheduledAt) return null;
  return <StatusPill tone="accent" icon={CalendarClock} label={formatDateTime(scheduledAt)} />;
}

/** Returns the size class and weight, such as "Medium · 2.5 kg", or "" without either. */
export function useLoadLabel({ sizeClass, weightKg }) {
  const { t } = useTranslation("shipment");
  return [sizeClass && t(`sizes.${sizeClass}`), weightKg && formatWeight(weightKg)]
    .filter(Boolean)
    .join(" · ");
}
