import { useRef, useState } from "react";
import { toast } from "sonner-native";

import { getErrorMessage } from "@/i18n/error-messages";

/**
 * Wraps `action` so that a call is ignored while the promise of an earlier call is pending, and a
 * rejection shows as a toast.
 */
export function useAsyncAction(action) {
  // State updates are batched, so only a ref blocks a second tap in the same frame.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(...args) {
    if (isPendingRef.current) return;
    const result = action(...args);
    if (typeof result?.then !== "function") return;

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } catch (error) {
      toast.error(getErrorMessage(error));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending };
}
