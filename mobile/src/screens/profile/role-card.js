import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import CarFront from "lucide-react-native/icons/car-front";
import MapPinned from "lucide-react-native/icons/map-pinned";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ListRow } from "@/components/list/list-row";
import { setRole, useRoleStore } from "@/state/role-store";

const ROLE_ICONS = { customer: MapPinned, provider: CarFront };

/** Describes the role that the user is not in, and switches to its home screen. */
export function RoleCard() {
  const otherRole = useRoleStore(({ role }) => (role === "customer" ? "provider" : "customer"));
  const { t } = useTranslation("profile", { keyPrefix: `switchTo.${otherRole}` });

  function switchRole() {
    setRole(otherRole);
    router.navigate("/");
  }

  return (
    <Card>
      <ListRow
        icon={ROLE_ICONS[otherRole]}
        tone="live"
        title={t("title")}
        subtitle={t("description")}
      />
      <Button icon={ArrowLeftRight} label={t("action")} onPress={switchRole} />
    </Card>
  );
}
