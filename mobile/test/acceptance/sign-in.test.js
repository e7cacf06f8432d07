import { screen } from "@testing-library/react-native";

import { completeProfileSetup, signInWithNewPhone } from "./new-account";

jest.mock("expo-image-picker");

it("shows Profile setup after sign-in with a new phone number", async () => {
  await signInWithNewPhone();

  expect(await screen.findByLabelText("Your name")).toBeOnTheScreen();
});

it("loads Home with no history after Profile setup", async () => {
  await signInWithNewPhone();

  await completeProfileSetup();

  // Home shows this introduction only to a user who has no recent destination.
  expect(await screen.findByText(/Verified providers accept or counter/)).toBeOnTheScreen();
});
