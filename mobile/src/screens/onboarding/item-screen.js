import { Redirect } from "expo-router";

import { useProvider } from "@/api/provider";
import { QueryScreen } from "@/components/layout/query-screen";
import { summarizeVerification } from "@/components/verification/checklist";

/**
 * Renders the screen `children({item, provider})` for the checklist item of `type`. A link to an
 * item that cannot be sent yet opens the checklist instead.
 */
export function ItemScreen({ type, children }) {
  function renderItem(provider) {
    const item = summarizeVerification(provider).items.find((candidate) => candidate.type === type);
    const isAvailable = provider.services.length > 0 && item.state !== "blocked";
    return isAvailable ? children({ item, provider }) : <Redirect href="/onboarding" />;
  }

  return <QueryScreen query={useProvider()}>{renderItem}</QueryScreen>;
}
