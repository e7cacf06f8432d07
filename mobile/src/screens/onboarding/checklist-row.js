import { router } from "expo-router";
import CarFront from "lucide-react-native/icons/car-front";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import CreditCard from "lucide-react-native/icons/credit-card";
import FileSearch from "lucide-react-native/icons/file-search";
import IdCard from "lucide-react-native/icons/id-card";
import IdCardLanyard from "lucide-react-native/icons/id-card-lanyard";
import MessageCircle from "lucide-react-native/icons/message-circle";
import ScanFace from "lucide-react-native/icons/scan-face";
import Umbrella from "lucide-react-native/icons/umbrella";
import { useTranslation } from "react-i18next";

import { useConfig } from "@/api/config";
import { AppText } from "@/components/app-text";
import { ListRow } from "@/components/list/list-row";
import { getItemPath } from "@/components/verification/checklist";
import { iconSizes, tones } from "@/design/tokens";
import { formatPhone } from "@/i18n/phone";

import { describeItemStatus } from "./item-status";

const ITEM_ICONS = {
  id_front: IdCard,
  id_back: CreditCard,
  face: ScanFace,
  messaging_number: MessageCircle,
  criminal_record: FileSearch,
  vehicle: CarFront,
  insurance: Umbrella,
  licence: IdCardLanyard,
  inspection: ClipboardCheck
};

export function ChecklistRow({ item, vehicle }) {
  const { t } = useTranslation("onboarding");
  const { country } = useConfig().data;
  const { icon: StatusIcon, tone, message } = describeItemStatus(item);
  const statusTone = item.state === "missing" ? "muted" : tone;

  return (
    <ListRow
      accessible
      icon={ITEM_ICONS[item.type]}
      tone={tone}
      title={t(`items.${item.type}.name`)}
      subtitle={
        <AppText variant="caption" tone={statusTone}>
          {formatSavedValue(item, vehicle, country) ?? message}
        </AppText>
      }
      trailing={<StatusIcon color={tones[statusTone].color} size={iconSizes.md} />}
      onPress={item.state === "blocked" ? undefined : () => router.navigate(getItemPath(item))}
    />
  );
}

/** The vehicle and the messaging number have no review, so their rows show the saved value. */
function formatSavedValue({ type, current }, vehicle, country) {
  if (type === "vehicle" && vehicle) return `${vehicle.make} ${vehicle.model} · ${vehicle.plate}`;
  return current?.phone ? formatPhone(current.phone, country) : null;
}
