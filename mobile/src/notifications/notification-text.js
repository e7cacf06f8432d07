import { api } from "@/api/client";
import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { i18n } from "@/i18n";
import { formatPrice } from "@/i18n/formats";

/** Returns the `title` and `body` under `key` of the "notifications" namespace. */
export function translateNotification(key, values) {
  return {
    title: i18n.t(`notifications:${key}.title`, values),
    body: i18n.t(`notifications:${key}.body`, values)
  };
}

/** Formats `amount` in the region's currency, outside React. */
export async function formatRegionPrice(amount) {
  // A new version of the app starts with an empty cache.
  const config = queryClient.getQueryData(queryKeys.config) ?? (await api.get("/config"));
  return formatPrice(amount, config);
}
