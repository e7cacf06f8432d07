import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "./interactions";

/** Opens the date field with `label`, and confirms `date` in the fake picker. */
export async function pickDate(label, date) {
  await pressButton(label);
  await act(async () => void fireEvent(screen.getByTestId("date-picker"), "confirm", date));
}
