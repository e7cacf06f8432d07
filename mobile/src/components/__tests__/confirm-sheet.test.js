import { screen } from "@testing-library/react-native";

import { ApiError } from "@/api/api-error";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

const onClose = jest.fn();

function renderSheet(onConfirm) {
  return renderScreen(
    <ConfirmSheet
      visible
      title="Withdraw?"
      confirmLabel="Confirm"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}

it("closes after the action succeeds", async () => {
  await renderSheet(async () => {});

  await pressButton("Confirm");

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("shows the error of a failed action", async () => {
  await renderSheet(() =>
    Promise.reject(new ApiError({ code: "offer_closed", message: "status=lapsed" }))
  );

  await pressButton("Confirm");

  expect(screen.getByRole("alert")).toHaveTextContent("This offer is no longer available.");
});

it.each(["Cancel", "Close"])("does not run the action on %j", async (buttonName) => {
  const onConfirm = jest.fn();
  await renderSheet(onConfirm);

  await pressButton(buttonName);

  expect(onConfirm).not.toHaveBeenCalled();
});
