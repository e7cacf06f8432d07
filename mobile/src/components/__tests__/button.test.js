import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { ApiError } from "@/api/api-error";
import { Button } from "@/components/button";
import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

function createPendingAction() {
  return jest.fn(() => new Promise(() => {}));
}

it("ignores a second tap in the same frame", async () => {
  const onPress = createPendingAction();
  render(<Button label="Post" onPress={onPress} />);
  const button = screen.getByRole("button");

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it("is busy while its action is pending", async () => {
  render(<Button label="Post" onPress={createPendingAction()} />);

  await pressButton("Post");

  expect(screen.getByRole("button")).toBeBusy();
});

it("accepts another tap after its action has finished", async () => {
  const onPress = jest.fn(async () => {});
  render(<Button label="Post" onPress={onPress} />);

  await pressButton("Post");
  await pressButton("Post");

  expect(onPress).toHaveBeenCalledTimes(2);
});

it("shows a rejection in the user's words", async () => {
  const error = new ApiError({ code: "request_expired", message: "expiresAt is in the past" });
  await renderScreen(<Button label="Post" onPress={() => Promise.reject(error)} />);

  await pressButton("Post");

  expect(await screen.findByText("This request has expired.")).toBeOnTheScreen();
});
