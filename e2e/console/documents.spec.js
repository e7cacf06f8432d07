const { expect, test } = require("@playwright/test");

const {
  backdateRecords,
  callApi,
  createProvider,
  generateName,
  uploadImage
} = require("../support/api");
const { getRow, openConsole, submitReason } = require("../support/console");

async function createApplicant(documentTypes) {
  const name = generateName("Diego");
  return { ...(await createProvider({ name, documentTypes, documentStatus: "pending" })), name };
}

async function openReview(page, documentTypes) {
  const applicant = await createApplicant(documentTypes);
  await openConsole(page, `documents/${applicant.id}`);
  await getApproveButton(page).waitFor();
  return applicant;
}

function getApproveButton(page) {
  return page.getByRole("button", { name: "Approve" });
}

async function fetchDocuments(applicant) {
  const { checklist } = await callApi("GET", "/provider", { user: applicant });
  return checklist.flatMap((item) => item.submission ?? item.current ?? []);
}

test("groups a provider's documents in one row", async ({ page }) => {
  const { name } = await createApplicant(["id_front", "insurance"]);

  await openConsole(page);

  await expect(
    getRow(page, name)
      .first()
      .getByText(/ID front|Insurance/)
  ).toHaveCount(2);
});

test("lists the longest-waiting provider first", async ({ page }) => {
  await createApplicant(["id_front"]);
  const { name, id } = await createApplicant(["id_front"]);
  await backdateRecords({
    table: "documents",
    where: { provider_id: id },
    columns: ["created_at"],
    seconds: 86_400
  });

  await openConsole(page);

  await expect(page.getByRole("rowheader").first()).toContainText(name);
});

for (const { documentTypes, expectedImages } of [
  {
    documentTypes: ["id_front", "face"],
    expectedImages: ["ID front", "Face capture", "Profile photo"]
  },
  { documentTypes: ["insurance"], expectedImages: ["Insurance", "Vehicle"] }
]) {
  test(`loads the images that a review of ${documentTypes[0]} compares`, async ({ page }) => {
    await openReview(page, documentTypes);

    const listDecodedImages = () =>
      page
        .locator("figure img")
        .evaluateAll((images) =>
          images.filter((image) => image.naturalWidth).map(({ alt }) => alt)
        );
    await expect.poll(listDecodedImages).toEqual(expectedImages);
  });
}

test("shows the result of the face comparison", async ({ page }) => {
  const { id } = await createApplicant(["id_front", "face"]);
  await callApi("POST", "/test/tasks/compare-faces");

  await openConsole(page, `documents/${id}`);

  await expect(page.getByText("Face check not run.")).toBeVisible();
});

test("shows the expiry date unshifted in a time zone west of UTC", async ({ browser }) => {
  const page = await browser.newPage({ timezoneId: "America/Montevideo" });
  const [{ expiresAt }] = await fetchDocuments(await openReview(page, ["insurance"]));
  const [year, , day] = expiresAt.split("-").map(Number);

  await expect(page.getByRole("region", { name: "Insurance" })).toContainText(` ${day}, ${year}`);
  await page.close();
});

test("zooms an image", async ({ page }) => {
  await openReview(page, ["insurance"]);
  const viewer = page.getByRole("figure", { name: "Insurance" });
  const { width } = await viewer.getByRole("img").boundingBox();

  await viewer.getByRole("button", { name: "Zoom in" }).click();

  expect((await viewer.getByRole("img").boundingBox()).width / width).toBeCloseTo(1.5, 1);
});

test("rotates an image", async ({ page }) => {
  await openReview(page, ["insurance"]);
  const viewer = page.getByRole("figure", { name: "Insurance" });

  await viewer.getByRole("button", { name: "Rotate" }).click();

  await expect(viewer.getByRole("img")).toHaveCSS("rotate", "90deg");
});

test("supports a whole review from the keyboard", async ({ page }) => {
  const applicant = await createApplicant(["id_front", "insurance"]);
  await openConsole(page);

  await getRow(page, applicant.name).getByRole("link").press("Enter");
  await expect(getApproveButton(page)).toBeEnabled();
  await page.keyboard.press("a");
  await page.getByText("Approved: ID front").waitFor();
  await page.keyboard.press("r");
  await page.keyboard.type("An unreadable page");
  await page.keyboard.press("Control+Enter");
  await page.getByText("Rejected: Insurance").waitFor();

  expect(await fetchDocuments(applicant)).toMatchObject([
    { type: "id_front", status: "approved" },
    { type: "insurance", status: "rejected", rejectReason: "An unreadable page" }
  ]);
});

test("opens the next provider after the last decision", async ({ page }) => {
  await createApplicant(["id_front"]);
  const { name } = await openReview(page, ["insurance"]);
  await getApproveButton(page).click();

  await page.getByRole("button", { name: "Next provider" }).click();
  await getApproveButton(page).waitFor();

  await expect(page.getByRole("dialog")).not.toHaveAccessibleName(name);
});

for (const { description, reason, expectedError } of [
  { description: "a blank reason", reason: "  ", expectedError: "Tell the provider what to fix." },
  {
    description: "a reason over the length limit",
    reason: "x".repeat(301),
    expectedError: "Use up to 300 characters. This has 301."
  }
]) {
  test(`refuses a rejection with ${description}`, async ({ page }) => {
    await openReview(page, ["insurance"]);

    await submitReason(page, "Reject", reason);

    await expect(page.getByRole("textbox")).toHaveAccessibleDescription(expectedError);
  });
}

test("keeps a typed reason when its dialog is closed", async ({ page }) => {
  await openReview(page, ["insurance"]);
  await page.keyboard.press("r");
  await page.keyboard.type("Wrong plate");

  await page.keyboard.press("Escape");
  await page.keyboard.press("r");

  await expect(page.getByRole("textbox")).toHaveValue("Wrong plate");
});

test("disables approval of a document whose image failed to load", async ({ page }) => {
  await page.route("**/files/*", (route) => route.abort());

  await openReview(page, ["insurance"]);
  await page.getByText("We couldn't load this photo").first().waitFor();

  await expect(getApproveButton(page)).toBeDisabled();
});

test("tells the second of two reviewers about the first decision", async ({ browser, page }) => {
  const { id } = await openReview(page, ["insurance"]);
  const otherPage = await browser.newPage();
  await openConsole(otherPage, `documents/${id}`);
  await getApproveButton(otherPage).click();
  await otherPage.getByText("Approved: Insurance").waitFor();
  await otherPage.close();

  await submitReason(page, "Reject", "Wrong plate");

  await expect(page.getByText("Another reviewer already approved this document.")).toBeVisible();
});

test("tells the reviewer when the provider has replaced the document", async ({ page }) => {
  const applicant = await openReview(page, ["id_front"]);
  await expect(getApproveButton(page)).toBeEnabled();
  const body = { type: "id_front", fileUrl: await uploadImage(applicant, "document") };
  await callApi("POST", "/provider/documents", { user: applicant, body });

  await getApproveButton(page).click();

  await expect(page.getByText("The provider has replaced this document.")).toBeVisible();
});
