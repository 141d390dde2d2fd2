// What the test of the clients' bounds and their benchmark both seed and measure.
import type { Page } from "@playwright/test";
import { sql } from "drizzle-orm";

import { thumbnailKey } from "../../backend/src/receipts/file-keys";
import type { Backend, Person } from "../../backend/test/backend";
import { photo } from "../../backend/test/steps";

/** Confirmed receipts from `Shop 1`, the newest, to `Shop ${count}`, three a day. */
export async function seedReceipts({ context: { db, files } }: Backend, owner: Person, count: number) {
  const { rows } = await db.execute<{ id: string }>(sql`
    with added as (
      insert into receipts (id, company_id, owner_id, kind, status, captured_at, created_at, digitized_at, queued_at, image_version,
        reading, date, listed_on, amount_yen, best_amount_yen, payee, payee_key, tax_rate, tax_lines, original_status)
      select gen_random_uuid(), ${owner.companyId}, ${owner.id}, 'paper', 'digitized', at, at, at, at, 1,
        'done', at::date, at::date, 100 + n, 100 + n, 'Shop ' || n, 'shop' || n, 10, '[]', 'stored'
      from generate_series(1, ${count}::int) n, lateral (select timestamptz '2025-03-31' - n * interval '8 hours' as at) times
      returning id, company_id, created_at)
    insert into receipt_images
    select id, 1, company_id, 'receipts/' || id, md5(id::text) || md5(id::text), 'image/jpeg', 1, created_at from added
    returning receipt_id as id`);
  const picture = await photo();
  for (const key of rows.flatMap(({ id }) => [`receipts/${id}`, thumbnailKey(`receipts/${id}`)]))
    await files.put(key, picture);
  return rows.map(({ id }) => id);
}

/** Kilobytes of script and of fonts that crossed the network since the page was loaded. */
export async function kilobytesLoaded(page: Page) {
  await page.getByRole("heading").first().waitFor();
  const files = await page.evaluate(() => performance.getEntriesByType("resource").map((entry) => entry.toJSON()));
  const total = (kind: RegExp) =>
    Math.round(files.reduce((sum, file) => sum + (kind.test(file.name) ? file.encodedBodySize : 0), 0) / 1000);
  return { script: total(/\.js$/), fonts: total(/\.(ttf|woff2)$/) };
}

/** From the next page load on, `heldNow` can count the images in memory. */
export const countImages = (page: Page) =>
  page.addInitScript(`{
    const { createObjectURL, revokeObjectURL } = URL;
    window.imagesHeld = 0;
    URL.createObjectURL = (blob) => (imagesHeld++, createObjectURL(blob));
    URL.revokeObjectURL = (address) => (imagesHeld--, revokeObjectURL(address));
  }`);

const ROWS = `[...document.querySelectorAll("[role=button], button")].filter((row) => row.checkVisibility() && /Shop \\d/.test(row.textContent))`;

export const heldNow = (page: Page): Promise<{ rows: number; last: number; images: number }> =>
  page.evaluate(`((rows) => ({
    rows: rows.length,
    last: Number(rows.at(-1)?.innerText.match(/Shop (\\d+)/)[1] ?? 0),
    images: window.imagesHeld,
  }))(${ROWS})`);

/** Turns the wheel over the list, and waits for the frame that follows. */
export async function scrollBy(page: Page, pixels: number) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2 - 50, height * 0.7);
  await page.mouse.wheel(0, pixels);
  await page.evaluate("new Promise((done) => requestAnimationFrame(() => setTimeout(done, 50)))");
}

/** Scrolls until this shop's row is drawn. Gives the most rows and images that were held on the way. */
export async function scrollToShop(page: Page, shop: number) {
  const most = { rows: 0, images: 0 };
  for (let last = 0; last < shop;) {
    await scrollBy(page, 1500);
    const held = await heldNow(page);
    last = held.last;
    most.rows = Math.max(most.rows, held.rows);
    most.images = Math.max(most.images, held.images);
  }
  return most;
}

/** The API paths that the page asks for from now on, with `:id` for ids. */
export function watchCalls(page: Page) {
  const calls: string[] = [];
  page.on("request", (request) => {
    if (request.resourceType() === "fetch") calls.push(new URL(request.url()).pathname.replace(/[\da-f-]{36}/, ":id"));
  });
  return calls;
}
