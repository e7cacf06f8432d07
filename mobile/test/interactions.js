import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits for an enabled element with `role` and the accessible `name`, then presses it. */
export async function pressElement(role, name) {
  const element = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(element));
}

export function pressButton(name) {
  return pressElement("button", name);
}

/** Waits for the field with `label`, then replaces its text. */
export async function enterText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Advances Jest's fake timers, which `hasFakeTimers` keeps on. */
export function advanceClock(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}
