import { useProvider } from "@/api/provider";
import { QueryScreen } from "@/components/layout/query-screen";

import { ChecklistScreen } from "./checklist-screen";
import { ServiceChoiceScreen } from "./service-choice-screen";

/** The server creates the provider's profile and checklist with the first choice of services. */
export function OnboardingScreen() {
  return (
    <QueryScreen query={useProvider()}>
      {(provider) =>
        provider.services.length === 0 ? (
          <ServiceChoiceScreen provider={provider} />
        ) : (
          <ChecklistScreen provider={provider} />
        )
      }
    </QueryScreen>
  );
}
