import { useAdapters } from "@/adapters";
import { queryKeys } from "@/api/query-keys";
import { usePermission } from "@/components/permissions/use-permission";

export function useNotificationPermission() {
  return usePermission(queryKeys.notificationPermission, useAdapters().pushGateway);
}
