import { screen } from "@testing-library/react-native";
import { useForm, useWatch } from "react-hook-form";
import { Text } from "react-native";

import { DateField } from "@/components/form/date-field";
import { pressButton } from "@test/interactions";
import { pickDate } from "@test/pick-date";
import { renderScreen } from "@test/render";

const LATE_EVENING = new Date(2040, 2, 15, 23, 30);

function DateForm({ mode, initialValue = null }) {
  const { control } = useForm({ defaultValues: { date: initialValue } });

  return (
    <>
      <DateField control={control} name="date" mode={mode} label="When" placeholder="Choose" />
      <Text>{useWatch({ control, name: "date" })}</Text>
    </>
  );
}

it.each([
  ["date", "2040-03-15"],
  ["datetime", LATE_EVENING.toISOString()]
])("serializes the picked date for mode=%s", async (mode, expectedValue) => {
  await renderScreen(<DateForm mode={mode} />);

  await pickDate("When", LATE_EVENING);

  expect(screen.getByText(expectedValue)).toBeOnTheScreen();
});

it("opens the picker on the local day of its value", async () => {
  await renderScreen(<DateForm mode="date" initialValue="2040-03-15" />);

  await pressButton("When");

  expect(screen.getByTestId("date-picker")).toHaveProp("value", new Date(2040, 2, 15));
});
