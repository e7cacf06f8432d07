import { setItemAsync } from "expo-secure-store";

import { secureStore } from "@/device/secure-store";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  setItemAsync: jest.fn()
}));

it("writes items that stay readable on a locked phone", async () => {
  await secureStore.setItem("session", "value");

  expect(setItemAsync).toHaveBeenCalledWith("session", "value", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly"
  });
});
