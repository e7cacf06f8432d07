import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";

import { DatePicker } from "@/device/date-picker";
import { pressButton } from "@test/interactions";

// Registers Android's native modules, so that the package's own JavaScript runs above them.
jest.mock("@react-native-community/datetimepicker", () => {
  const { NativeModules: modules } = require("react-native");
  for (const name of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
    modules[`RNC${name}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
  }
  return jest.requireActual("@react-native-community/datetimepicker");
});

const INITIAL_DATE = new Date(2040, 2, 15, 9, 0);
const PICKED_DAY = new Date(2040, 5, 20, 9, 0);
const PICKED_TIME = new Date(2040, 5, 20, 17, 30);
const BOUNDS = { minimumDate: new Date(2040, 0, 1), maximumDate: new Date(2041, 0, 1) };

const onConfirm = jest.fn();
const onCancel = jest.fn();

function buildPicker(mode) {
  return (
    <DatePicker title="When" value={INITIAL_DATE} {...{ mode, onConfirm, onCancel }} {...BOUNDS} />
  );
}

if (Platform.OS === "android") {
  const { RNCDatePicker: dateDialog, RNCTimePicker: timeDialog } = NativeModules;

  async function renderDialogs(mode) {
    render(buildPicker(mode));
    await act(async () => {});
  }

  beforeEach(() => {
    dateDialog.open.mockResolvedValue({ action: "dateSetAction", timestamp: PICKED_DAY.getTime() });
    timeDialog.open.mockResolvedValue({
      action: "timeSetAction",
      timestamp: PICKED_TIME.getTime()
    });
  });

  it("opens a date dialog at the value, within the bounds", async () => {
    await renderDialogs("date");

    expect(dateDialog.open.mock.lastCall[0]).toMatchObject({
      value: INITIAL_DATE.getTime(),
      minimumDate: BOUNDS.minimumDate.getTime(),
      maximumDate: BOUNDS.maximumDate.getTime()
    });
  });

  it("opens a time dialog on the picked day for mode=datetime", async () => {
    await renderDialogs("datetime");

    expect(timeDialog.open.mock.lastCall[0].value).toBe(PICKED_DAY.getTime());
  });

  it.each([
    ["date", PICKED_DAY],
    ["datetime", PICKED_TIME]
  ])("confirms only the result of the last dialog for mode=%s", async (mode, expectedDate) => {
    await renderDialogs(mode);

    expect(onConfirm.mock.calls).toEqual([[expectedDate]]);
  });

  it.each([
    ["date", dateDialog],
    ["time", timeDialog]
  ])("cancels when the %s dialog is dismissed", async (_name, dialog) => {
    dialog.open.mockResolvedValue({ action: "dismissedAction" });

    await renderDialogs("datetime");

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it("does not reopen the dialog on a re-render", async () => {
    await renderDialogs("date");

    screen.rerender(buildPicker("date"));

    expect(dateDialog.open).toHaveBeenCalledTimes(1);
  });

  it("closes the dialog on unmount", async () => {
    await renderDialogs("date");

    screen.unmount();

    expect(dateDialog.dismiss).toHaveBeenCalled();
  });
} else {
  const getNativePicker = () => screen.UNSAFE_getByType("RNDateTimePicker");
  const turnWheels = (date) =>
    act(async () =>
      fireEvent(getNativePicker(), "change", { nativeEvent: { timestamp: date.getTime() } })
    );

  it.each(["date", "datetime"])(
    "shows wheels for mode=%s at the value, within the bounds",
    (mode) => {
      render(buildPicker(mode));

      expect(getNativePicker().props).toMatchObject({
        mode,
        date: INITIAL_DATE.getTime(),
        minimumDate: BOUNDS.minimumDate.getTime(),
        maximumDate: BOUNDS.maximumDate.getTime()
      });
    }
  );

  it("confirms only the last position of the wheels", async () => {
    render(buildPicker("datetime"));
    await turnWheels(PICKED_DAY);
    await turnWheels(PICKED_TIME);

    await pressButton("Done");

    expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });

  it("confirms the initial value when no wheel was turned", async () => {
    render(buildPicker("date"));

    await pressButton("Done");

    expect(onConfirm).toHaveBeenCalledWith(INITIAL_DATE);
  });

  it("cancels when the sheet is closed", async () => {
    render(buildPicker("date"));

    await pressButton("Close");

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
}
