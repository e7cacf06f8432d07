import Ban from "lucide-react-native/icons/ban";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useBlockedUsers, useBlockUser } from "@/api/blocks";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { ListRow } from "@/components/list/list-row";
import { getFirstName } from "@/i18n/formats";

import { UnblockButton } from "./unblock-button";

/**
 * Blocks `person` after a confirmation, or unblocks them. It renders nothing for a deleted user.
 *
 * @param {{ person: import("@/api/schema").UserSummary, onBlocked?: () => void }} props
 */
export function BlockUserRow({ person, onBlocked }) {
  const { t } = useTranslation("trust", { keyPrefix: "block" });
  const { data: blockedUsers } = useBlockedUsers();
  const blockUser = useBlockUser();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!person.name) return null;

  const name = getFirstName(person);

  async function confirmBlock() {
    await blockUser.mutateAsync(person.id);
    toast.success(t("done", { name }));
    onBlocked?.();
  }

  return (
    <>
      {blockedUsers?.some(({ id }) => id === person.id) ? (
        <ListRow
          icon={Ban}
          tone="muted"
          title={t("active")}
          trailing={<UnblockButton userId={person.id} name={name} />}
        />
      ) : (
        <ListRow
          icon={Ban}
          tone="error"
          title={t("open", { name })}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t("title", { name })}
        message={t("message", { name })}
        confirmLabel={t("confirm")}
        onConfirm={confirmBlock}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
