import { Ban, Undo2 } from "lucide-react";
import { useTranslation } from "react-i18next";

import { useChangeSuspension } from "@/api/providers";
import { ReasonAction } from "@/components/reason-action";
import { formatName } from "@/i18n/formats";

/** The two actions are separate, so a refetch cannot turn an open dialog into its opposite. */
export function SuspensionActions({ provider }) {
  const { t } = useTranslation();
  const suspendProvider = useChangeSuspension(provider.userId, "suspend");
  const reinstateProvider = useChangeSuspension(provider.userId, "reinstate");
  const isSuspended = provider.status === "suspended";
  return (
    <>
      <ReasonAction
        textKey="providers.suspend"
        subject={formatName(provider.user)}
        variant="danger"
        icon={Ban}
        mutation={suspendProvider}
        isAvailable={!isSuspended}
        successMessage={t("providers.suspend.done")}
        onSuccess={reinstateProvider.reset}
      />
      <ReasonAction
        textKey="providers.reinstate"
        subject={formatName(provider.user)}
        variant="primary"
        icon={Undo2}
        mutation={reinstateProvider}
        isAvailable={isSuspended}
        successMessage={t("providers.reinstate.done")}
        onSuccess={suspendProvider.reset}
      />
    </>
  );
}
