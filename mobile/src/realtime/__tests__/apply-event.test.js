import { waitFor } from "@testing-library/react-native";

import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { applyEvent } from "@/realtime/apply-event";
import { buildThread } from "@test/chat-factories";

it.each(["offer.update", "request.update"])("invalidates a cached thread on %s", async (type) => {
  const queryKey = queryKeys.thread("t1");
  queryClient.setQueryData(queryKey, buildThread());

  applyEvent({ type, data: { requestId: "r1" } });

  await waitFor(() => expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true));
});
