import { useMutation } from "@tanstack/react-query";
import { toast } from "sonner-native";

import { useAdapters } from "@/adapters";
import { updateAvailability } from "@/api/provider";
import { getErrorMessage } from "@/i18n/error-messages";
import { useLocationPermission } from "@/location/use-location-permission";

/** A mutation that takes a boolean. A provider without a precise location stays offline. */
export function useSetOnline() {
  const { location } = useAdapters();
  const { requestPermission } = useLocationPermission();

  return useMutation({
    mutationFn: async (online) => {
      if (!online) {
        await updateAvailability({ online });
      } else if ((await requestPermission()) === "granted") {
        await updateAvailability({ online, ...(await location.getCurrentPosition()) });
      }
    },
    onError: (error) => {
      // A banner would stay after the connection returns.
      if (error.isTransient) toast.error(getErrorMessage(error));
    }
  });
}
