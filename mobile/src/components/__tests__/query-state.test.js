import { screen } from "@testing-library/react-native";

import { ApiError } from "@/api/api-error";
import { QueryState } from "@/components/query-state";
import { renderScreen } from "@test/render";

it.each([
  ["network_error", 1],
  ["not_found", 0]
])("for the error %s, shows %d retry buttons", async (code, expectedCount) => {
  const query = { isError: true, error: new ApiError({ code, message: "GET /jobs/1 failed" }) };

  await renderScreen(<QueryState query={query} />);

  expect(screen.queryAllByRole("button", { name: "Try again" })).toHaveLength(expectedCount);
});
