const { expect, test } = require("@playwright/test");

const { callApi, createProvider, createUser } = require("./support/api");
const { openPreview, pressButton } = require("./support/preview");

async function chooseAddress(page, { query, label }) {
  await page.getByRole("textbox", { name: "Search for an address" }).fill(query);
  await pressButton(page, label);
}

async function submitRating(page, starCount) {
  await page.getByLabel(`${starCount} stars`).click();
  await pressButton(page, "Submit rating");
  await expect(page.getByText("Thanks for your rating")).toBeVisible();
}

test("a customer and a provider negotiate, complete and rate a ride", async ({ browser }) => {
  // The first page load waits for Metro to bundle the app.
  test.setTimeout(240_000);
  const customer = await createUser();
  const provider = await createProvider();
  const customerPage = await openPreview(browser, customer);
  const providerPage = await openPreview(browser, provider);

  await test.step("the provider goes online", async () => {
    await providerPage.getByRole("tab", { name: "Profile" }).click();
    await pressButton(providerPage, "Switch to provider");
    await providerPage.getByRole("switch", { name: "Online" }).click();
    await expect(providerPage.getByText("You're online")).toBeVisible();
  });

  await test.step("the customer posts a ride from Teatro Solís", async () => {
    await pressButton(customerPage, "Where to?");
    await chooseAddress(customerPage, { query: "ellauri 350", label: "José Ellauri 350" });
    await pressButton(customerPage, /^Pickup/);
    await chooseAddress(customerPage, { query: "teatro sol", label: "Teatro Solís" });
    await pressButton(customerPage, "Continue");
    await customerPage.getByRole("textbox", { name: "Your price" }).fill("200");
    await pressButton(customerPage, "Post request");
    await expect(customerPage.getByRole("button", { name: "Cancel request" })).toBeVisible();
  });

  await test.step("the provider counters, and the customer accepts", async () => {
    await pressButton(providerPage, /Teatro Solís.*José Ellauri 350/);
    await pressButton(providerPage, "Counteroffer $240");
    await pressButton(customerPage, "Accept $240");
  });

  await test.step("the customer's PIN starts the ride", async () => {
    const pin = await customerPage.getByLabel("Your PIN is").textContent();
    await pressButton(providerPage, "Arrived");
    await providerPage.getByRole("textbox", { name: "Enter customer PIN" }).fill(pin);
    await expect(customerPage.getByText("Trip in progress")).toBeVisible();
  });

  await test.step("the customer sees the car move", async () => {
    const marker = customerPage.getByTestId("provider-marker");
    const initialBox = await marker.boundingBox();
    await expect.poll(() => marker.boundingBox()).not.toEqual(initialBox);
  });

  await test.step("both parties rate the completed ride", async () => {
    await pressButton(providerPage, "Complete trip");
    await pressButton(providerPage, "Completed");
    await submitRating(customerPage, 5);
    await submitRating(providerPage, 4);
  });

  const accounts = await Promise.all(
    [provider, customer].map((user) => callApi("GET", "/me", { user }))
  );
  expect(accounts.map(({ ratingAvg }) => ratingAvg)).toEqual([5, 4]);
});
