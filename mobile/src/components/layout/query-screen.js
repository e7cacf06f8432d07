import { QueryState } from "@/components/query-state";

import { Screen } from "./screen";

/** Renders the screen `children(query.data)`, or a loading or error screen with a back button. */
export function QueryScreen({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen hasBackButton>
      <QueryState query={query} />
    </Screen>
  );
}
