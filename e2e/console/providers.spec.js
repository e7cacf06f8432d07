const { expect, test } = require("@playwright/test");

const { callApi, createProvider, generateName } = require("../support/api");
const { REVIEWER_NAME, createReviewer, openConsole, submitReason } = require("../support/console");

async function createSuspendedProvider(options) {
  const provider = await createProvider(options);
  await callApi("POST", `/staff/providers/${provider.id}/suspend`, {
    user: await createReviewer(),
    body: { reason: "Unsafe driving" }
  });
  return provider;
}

async function fetchStatus(provider) {
  return (await callApi("GET", "/provider", { user: provider })).status;
}

test("finds a provider by name", async ({ page }) => {
  const name = generateName("Valentina");
  await Promise.all([createProvider({ name }), createProvider()]);
  await openConsole(page, "providers");

  await page.getByRole("searchbox").fill(` ${name.toUpperCase()} `);

  await expect(page.getByRole("rowheader")).toHaveText([new RegExp(name)]);
});

test("filters providers by status", async ({ page }) => {
  const name = generateName("Valentina");
  await Promise.all([createProvider({ name }), createSuspendedProvider({ name })]);
  await openConsole(page, "providers");
  await page.getByRole("searchbox").fill(name);

  await page.getByRole("radio", { name: "Suspended" }).click();

  await expect(page.getByRole("row", { name })).toHaveText([/Suspended/]);
});

test("suspends a provider", async ({ page }) => {
  const provider = await createProvider();
  await openConsole(page, `providers/${provider.id}`);

  await submitReason(page, "Suspend", "Unsafe driving");
  await page.getByText("Provider suspended").waitFor();

  expect(await fetchStatus(provider)).toBe("suspended");
});

test("reinstates a suspended provider", async ({ page }) => {
  const provider = await createSuspendedProvider();
  await openConsole(page, `providers/${provider.id}`);

  await submitReason(page, "Reinstate", "The complaint was withdrawn");
  await page.getByText("Provider reinstated").waitFor();

  expect(await fetchStatus(provider)).toBe("verified");
});

test("shows the reviewer and reason of a staff action", async ({ page }) => {
  const { id } = await createSuspendedProvider();

  await openConsole(page, `providers/${id}`);

  const history = page.getByRole("region", { name: "Staff history" });
  await expect(history.getByRole("paragraph")).toHaveText([REVIEWER_NAME, "Unsafe driving"]);
});

test("keeps the typed reason when saving fails", async ({ page }) => {
  const { id } = await createProvider();
  await page.route("**/suspend", (route) => route.abort());
  await openConsole(page, `providers/${id}`);

  await submitReason(page, "Suspend", "Unsafe driving");
  await page.getByText("We can't reach Trato. Check your connection.").waitFor();

  await expect(page.getByRole("textbox")).toHaveValue("Unsafe driving");
});
