import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { EarningsScreen } from "@/screens/earnings/earnings-screen";
import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

// One job on each of these days of January 2027. Today is Friday the 8th.
const TOTALS_BY_DAY = { 1: 100000, 5: 60000, 8: 30000 };

function buildPeriod(firstDay, dayCount) {
  const days = Array.from({ length: dayCount }, (_, index) => {
    const day = firstDay + index;
    const total = TOTALS_BY_DAY[day] ?? 0;
    return { date: `2027-01-${String(day).padStart(2, "0")}`, total, jobCount: total ? 1 : 0 };
  });
  const sumField = (name) => days.reduce((sum, day) => sum + day[name], 0);
  return { days, total: sumField("total"), jobCount: sumField("jobCount") };
}

beforeEach(() => {
  fakeApi.on("GET /provider/earnings", {
    today: buildPeriod(8, 1),
    week: buildPeriod(4, 7),
    month: buildPeriod(1, 31)
  });
});

it.each([
  ["Today", /^\$300From 1 completed job$/],
  ["This week", /^\$900From 2 completed jobs$/],
  ["This month", /^\$1,900From 3 completed jobs$/]
])("sums %s", async (periodName, expectedSummary) => {
  await renderScreen(<EarningsScreen />);

  await pressButton(periodName);

  expect(screen.getByRole("summary")).toHaveTextContent(expectedSummary);
});

it("draws one bar per day, scaled to the best day", async () => {
  await renderScreen(<EarningsScreen />);

  const bars = await screen.findAllByTestId("earnings-bar", { includeHiddenElements: true });

  const heights = bars.map(({ props }) => StyleSheet.flatten(props.style).height);
  expect(heights).toEqual([3, 120, 3, 3, 60, 3, 3]);
});

it("shows the empty state to a user without a provider profile", async () => {
  fakeApi.fail("GET /provider/earnings", 403, "role_required");

  await renderScreen(<EarningsScreen />);

  expect(await screen.findByText("No earnings yet")).toBeOnTheScreen();
});
