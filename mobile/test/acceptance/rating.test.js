import { screen } from "@testing-library/react-native";

import { getErrorMessage } from "@/i18n/error-messages";
import { pressButton, pressElement } from "@test/interactions";

import { createJob, openApp } from "./scenario";

async function submitStars(count) {
  await pressElement("radio", `${count} stars`);
  await pressButton("Submit rating");
}

async function getRatingAvg(user) {
  return (await user.client.get("/me")).ratingAvg;
}

it("updates the provider's ratingAvg when the customer rates after completion", async () => {
  const { customer, provider, job } = await createJob("started");
  await openApp(customer);
  await screen.findByText("Trip in progress");
  await provider.client.post(`/jobs/${job.id}/complete`, {});

  await submitStars(4);

  await screen.findByText("Where to?");
  expect(await getRatingAvg(provider)).toBe(4);
});

it("updates the customer's ratingAvg when the provider rates after completion", async () => {
  const { customer, provider } = await createJob("started");
  await openApp(provider, { role: "provider" });
  await pressButton("Complete trip");
  await pressButton("Completed");

  await submitStars(5);

  await screen.findByText("You're online");
  expect(await getRatingAvg(customer)).toBe(5);
});

it("refuses a second rating", async () => {
  const { customer, provider, job } = await createJob("started");
  await openApp(customer);
  await screen.findByText("Trip in progress");
  await provider.client.post(`/jobs/${job.id}/complete`, {});
  await screen.findByText("Submit rating");
  await customer.client.post(`/jobs/${job.id}/ratings`, { stars: 5 });

  await submitStars(2);

  expect(await screen.findByText(getErrorMessage({ code: "already_rated" }))).toBeOnTheScreen();
  expect(await getRatingAvg(provider)).toBe(5);
});
