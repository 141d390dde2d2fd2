import { draftClaim } from "../backend/test/steps";
import { expect, screenshot, test } from "./support/fixtures";
import {
  countImages,
  heldNow,
  kilobytesLoaded,
  scrollBy,
  scrollToShop,
  seedReceipts,
  watchCalls,
} from "./support/scale";

test("web: the first screen keeps to its budget, and a screen whose script is missing offers a way on", async ({
  open,
  company,
}) => {
  const page = await open("web", company.applicant);
  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
  const { script, fonts } = await kilobytesLoaded(page);
  expect(script).toBeGreaterThan(0);
  expect(script).toBeLessThan(500);
  expect(fonts).toBeLessThan(80);

  await page.context().setOffline(true);
  await page.getByRole("link", { name: "Settings" }).click();
  await expect(page.getByText("This could not be loaded")).toBeVisible();
  await screenshot(page, "web-script-missing");
  await page.context().setOffline(false);
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();

  // After a new release the old name is gone.
  await page.route("**/ClaimsScreen-*.js", (route) => route.continue({ url: `${route.request().url()}.gone` }));
  await page.getByRole("link", { name: "Claims" }).click();
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByText("This could not be loaded")).toBeVisible();
  await page.unrouteAll();
  await page.getByRole("button", { name: "Reload the page" }).click();
  await expect(page.getByRole("heading", { name: "Claims" })).toBeVisible();
});

test("a long list and a large claim mount a bounded number of rows, on thumbnails", async ({
  open,
  company: { applicant },
  backend,
}) => {
  test.slow();
  const receiptIds = await seedReceipts(backend, applicant, 300);
  const page = await open("web", applicant);
  await countImages(page);
  await page.goto("/web/receipts");
  const calls = watchCalls(page);
  const most = await scrollToShop(page, 300);
  expect(most.rows).toBeLessThan(130);
  expect(most.images).toBeLessThan(250);
  expect(new Set(calls.filter((path) => path.includes(":id")))).toEqual(new Set(["/receipts/:id/thumbnail"]));

  // Back at the top, the later pages are let go, so a refresh does not load them all again.
  await scrollBy(page, -100_000);
  await expect(page.getByRole("button", { name: /^Shop 1 / })).toBeVisible();
  calls.length = 0;
  await scrollToShop(page, 210);
  expect(calls).toContain("/receipts");

  const claim = await draftClaim(applicant, [], { receiptIds: receiptIds.slice(0, 120) });
  await page.goto(`/web/claims/${claim.id}`);
  await expect.poll(async () => (await heldNow(page)).rows).toBe(50);
  await page.getByRole("radio", { name: "101–120" }).click();
  await expect.poll(async () => (await heldNow(page)).rows).toBe(20);
  await screenshot(page, "web-large-claim");
  await page.getByRole("button", { name: "Submit" }).click();
  await expect(page.getByRole("radio", { name: "1–50", exact: true })).toBeChecked();
});
