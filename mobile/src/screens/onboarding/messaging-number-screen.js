import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";

import { useMe } from "@/api/account";
import { useConfig } from "@/api/config";
import { useSendMessagingCode } from "@/api/verification";
import { Introduction } from "@/components/introduction";
import { PhoneEntryScreen } from "@/components/phone-code/phone-entry-screen";
import { formatPhone } from "@/i18n/phone";

import { ItemScreen } from "./item-screen";

export function MessagingNumberScreen() {
  return (
    <ItemScreen type="messaging_number">
      {({ item }) => <MessagingNumberForm confirmedPhone={item.current?.phone} />}
    </ItemScreen>
  );
}

function MessagingNumberForm({ confirmedPhone }) {
  const { t } = useTranslation("onboarding");
  const { country } = useConfig().data;
  const { data: account } = useMe();
  const sendCode = useSendMessagingCode();

  return (
    <PhoneEntryScreen
      title={t("items.messaging_number.name")}
      hasBackButton
      sendCode={sendCode}
      codePath="/onboarding/messaging-code"
      initialPhone={confirmedPhone ? "" : formatPhone(account.phone, country)}
    >
      <Introduction
        icon={MessageCircle}
        title={t("messaging.heading")}
        message={
          confirmedPhone &&
          t("messaging.confirmed", { phone: formatPhone(confirmedPhone, country) })
        }
      />
    </PhoneEntryScreen>
  );
}
