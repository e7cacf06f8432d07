const { expect, test } = require("@playwright/test");

const { createProvider, generateName } = require("../support/api");
const { getRow, openConsole } = require("../support/console");

const PAGE_SIZE = 20;

function createProviders(count) {
  return Promise.all(Array.from({ length: count }, () => createProvider({ documentTypes: [] })));
}

function getRowLink(page, index) {
  return page.getByRole("table").getByRole("link").nth(index);
}

test("loads the next page", async ({ page }) => {
  const name = generateName("Valentina");
  await createProvider({ name });
  await createProviders(PAGE_SIZE);
  await openConsole(page, "providers");

  await page.getByRole("button", { name: "Show more" }).click();

  await expect(getRow(page, name)).toBeVisible();
});

test("shows an empty state for a search without results", async ({ page }) => {
  await createProviders(1);
  await openConsole(page, "providers");

  await page.getByRole("searchbox").fill(generateName("Unknown"));

  await expect(page.getByText("No providers found")).toBeVisible();
});

test("loads the list on retry after a failure", async ({ page }) => {
  await createProviders(1);
  await page.route("**/staff/providers*", (route) => route.abort());
  await openConsole(page, "providers");
  await page.getByText("We couldn't load this").waitFor();
  await page.unrouteAll();

  await page.getByRole("button", { name: "Try again" }).click();

  await expect(page.getByRole("table")).toBeVisible();
});

test("moves the focus between rows with the arrow keys", async ({ page }) => {
  await createProviders(2);
  await openConsole(page, "providers");

  await getRowLink(page, 0).press("ArrowDown");

  await expect(getRowLink(page, 1)).toBeFocused();
});

test("returns the focus to the row when its drawer closes", async ({ page }) => {
  await createProviders(2);
  await openConsole(page, "providers");
  await getRowLink(page, 1).press("Enter");
  await page.getByRole("dialog").waitFor();

  await page.keyboard.press("Escape");

  await expect(getRowLink(page, 1)).toBeFocused();
});

test("moves the focus to the content when the drawer's row has left the list", async ({ page }) => {
  const name = generateName("Diego");
  await createProvider({ name, documentTypes: ["insurance"], documentStatus: "pending" });
  await openConsole(page);
  await getRow(page, name).getByRole("link").press("Enter");
  await page.getByRole("button", { name: "Approve" }).click();
  await page.getByText("Approved: Insurance").waitFor();

  await page.keyboard.press("Escape");

  await expect(page.getByRole("main")).toBeFocused();
});
