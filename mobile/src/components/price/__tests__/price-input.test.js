import { screen } from "@testing-library/react-native";
import { useState } from "react";

import { PriceInput } from "@/components/price/price-input";
import { enterText, pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

function ControlledPriceInput() {
  const [value, setValue] = useState(26500);
  return <PriceInput label="Price" value={value} onChange={setValue} min={15900} max={53000} />;
}

beforeEach(() => renderScreen(<ControlledPriceInput />));

it.each(["212,", "abc", ""])("keeps the typed text %j while editing", async (text) => {
  await enterText("Price", text);

  expect(screen.getByLabelText("Price")).toHaveProp("value", text);
});

it.each([
  ["265", "Raise the price", "$270"],
  ["270", "Raise the price", "$280"],
  ["265", "Lower the price", "$260"],
  ["160", "Lower the price", "$159"],
  ["9000", "Lower the price", "$530"],
  ["", "Raise the price", "$160"]
])("steps from %j with %j to %s", async (text, buttonName, expectedText) => {
  await enterText("Price", text);

  await pressButton(buttonName);

  expect(screen.getByLabelText("Price")).toHaveDisplayValue(expectedText);
});

it("disables the + button at the maximum", async () => {
  await enterText("Price", "530");

  expect(screen.getByRole("button", { name: "Raise the price" })).toBeDisabled();
});
