import { eq, sql } from "drizzle-orm";
import { strFromU8, unzipSync } from "fflate";
import { expect, test } from "vitest";

import { digestOf, sha256 } from "../src/audit/chain";
import { payeeNames, receipts } from "../src/database/schema/receipts";
import { csvRows } from "./books-steps";
import { fileForm } from "./client";
import { afterReading, capture, confirm, confirmedReceipt, photo } from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend();

const search = async ({ admin }, query) => (await admin.get(`/evidence?${new URLSearchParams(query)}`)).items;
const download = async ({ admin }, query = {}) =>
  unzipSync((await admin.send("GET", `/evidence/file?${new URLSearchParams(query)}`)).bytes);

test("receipts are found by date range, amount range and payee, alone and combined", async () => {
  const [company, other] = [await backend.addCompany(), await backend.addCompany()];
  await confirmedReceipt(company, { date: "2025-03-01", amountYen: 1000, payee: "株式会社ＡＢＣ書店" });
  await confirmedReceipt(company, { date: "2025-03-15", amountYen: 2000, payee: "ﾐﾄﾞﾘ タクシー" }, company.colleague);
  await confirmedReceipt(company, { date: "2025-03-31", amountYen: 3000, payee: "ミドリ書店" });
  await confirmedReceipt(other, { payee: "ミドリ書店" });
  await capture(company.applicant);
  const amounts = async (query) => (await search(company, query)).map(({ best }) => best.amountYen);

  expect(await amounts({ payee: "", dateFrom: "" })).toEqual([null, 3000, 2000, 1000]);
  expect(await amounts({ dateFrom: "2025/3/15", dateTo: "2025-03-31" })).toEqual([3000, 2000]);
  expect(await amounts({ amountFrom: "¥1,000", amountTo: "２０００" })).toEqual([2000, 1000]);
  expect(await amounts({ payee: "ミドリ" })).toEqual([3000, 2000]);
  expect(await amounts({ payee: "(株)abc" })).toEqual([1000]);
  expect(await amounts({ payee: "店書" })).toEqual([]);
  expect(await amounts({ payee: "書店", amountFrom: "500", dateTo: "2025-03-30" })).toEqual([1000]);
  expect(await amounts({ blankAmount: "true" })).toEqual([null]);

  const { nextCursor } = await company.admin.get("/evidence?limit=2");
  expect(await amounts({ cursor: nextCursor })).toEqual([2000, 1000]);
});

test("a payee is found for as long as one receipt bears its name", async () => {
  const company = await backend.addCompany();
  const [first, second, third] = [
    await confirmedReceipt(company, { amountYen: 1000 }),
    await confirmedReceipt(company, { amountYen: 2000 }),
    await confirmedReceipt(company, { amountYen: 3000 }),
  ];
  const amounts = async (query) => (await search(company, query)).map(({ best }) => best.amountYen).sort();
  expect(await amounts({ payee: "こもれび", amountFrom: "3000" })).toEqual([3000]);

  await company.applicant.post(`/receipts/${first.id}/corrections`, { reason: "店名が違います" });
  await confirm(company, first.id, { amountYen: 1000, payee: "みなも文具店" });
  expect(await amounts({ payee: "みなも" })).toEqual([1000]);
  expect(await amounts({ payee: "こもれび" })).toEqual([2000, 3000]);
  await company.applicant.delete(`/receipts/${second.id}`);
  expect(await amounts({ payee: "こもれび" })).toEqual([3000]);
  await company.applicant.delete(`/receipts/${third.id}`);
  const names = await backend.context.db.select().from(payeeNames).where(eq(payeeNames.companyId, company.id));
  expect(names).toMatchObject([{ payeeKey: "みなも文具店" }]);
});

test.each([
  [{ dateFrom: "2025-04-01", dateTo: "2025-03-01" }, "period_reversed"],
  [{ amountFrom: "2", amountTo: "1" }, "amounts_reversed"],
  [{ payee: "%" }, "payee_too_vague"],
])("a search for %j is refused with its cause", async (query, code) => {
  await expect(search(await backend.addCompany(), query)).rejects.toThrow(code);
});

test("paper whose image came after the legal deadline is flagged", async () => {
  const company = await backend.addCompany();
  for (const instant of ["2025-05-20T14:00:00Z", "2025-05-20T15:00:00Z"]) {
    backend.setClock(instant);
    await confirmedReceipt(company);
  }
  const flags = Object.fromEntries(
    (await search(company, {})).map(({ enteredOn, lateEntry }) => [enteredOn, lateEntry]),
  );
  expect(flags).toEqual({ "2025-05-20": false, "2025-05-21": true });
});

test("the download holds the result's index, every image version, its history and hashes", async () => {
  const company = await backend.addCompany();
  const { id } = await capture(company.applicant);
  await company.applicant.post(`/receipts/${id}/retakes`, fileForm("image", await photo()));
  await afterReading(company.applicant, id);
  await confirm(company, id, { payee: "=喫茶" });
  await confirmedReceipt(company, { amountYen: 9000 });

  const files = await download(company, { amountTo: "5000" });
  const images = [1, 2].map((version) => `images/${id}-${version}.jpeg`);
  expect(Object.keys(files)).toEqual([...images, `history/${id}.json`, "receipts.csv", "SHA256SUMS"]);
  expect(strFromU8(files.SHA256SUMS)).toBe(images.map((path) => `${sha256(files[path])}  ${path}\n`).join(""));
  expect(csvRows(files["receipts.csv"])).toMatchObject([
    { date: "2025-03-10", amount: "3300", payee: "'=喫茶", late_entry: "late", images: images.join(" ") },
  ]);
  const confirmed = JSON.parse(strFromU8(files[`history/${id}.json`])).find(({ action }) => action === "confirmed");
  expect(confirmed).toMatchObject({ actorId: company.operator.id, change: { amountYen: [null, 3300] } });
  expect(digestOf({ salt: confirmed.salt, change: JSON.stringify(confirmed.change) })).toBe(confirmed.digest);
});

test("a missing image is named in the index, and the rest still comes", async () => {
  const company = await backend.addCompany();
  const lost = await confirmedReceipt(company, { date: "2025-03-11" });
  const kept = await confirmedReceipt(company);
  backend.files.stored.delete(lost.imageKey);
  expect(csvRows((await download(company))["receipts.csv"])).toMatchObject([
    { images: "", missing_images: `images/${lost.id}-1.jpeg` },
    { images: `images/${kept.id}-1.jpeg`, missing_images: "" },
  ]);
});

test("a result of more than 5,000 receipts is refused before anything is sent", async () => {
  const company = await backend.addCompany();
  await backend.context.db.execute(sql`
    with made as (
      insert into receipts (id, company_id, owner_id, kind, status, captured_at, created_at, listed_on, image_version)
      select gen_random_uuid(), ${company.id}, ${company.applicant.id}, 'paper', 'digitized', now(), now(), now(), 1
      from generate_series(0, 5000) returning id, company_id)
    insert into receipt_images (receipt_id, version, company_id, key, sha256, media_type, page_count, stored_at)
    select id, 1, company_id, '', '', 'image/jpeg', 1, now() from made`);
  expect(await company.admin.refusal("GET", "/evidence/file")).toBe("413 download_too_large");
});

test("each search, tracker page and download that shows restricted evidence is logged", async () => {
  const company = await backend.addCompany();
  const { id } = await confirmedReceipt(company);
  await backend.context.db.update(receipts).set({ restricted: true }).where(eq(receipts.id, id));
  await search(company, {});
  await search(company, { payee: "別の店" });
  await company.admin.get("/originals?view=none");
  const history = JSON.parse(strFromU8((await download(company))[`history/${id}.json`]));
  expect(history.filter(({ action }) => action === "viewed").map(({ actorId }) => actorId)).toEqual(
    Array(3).fill(company.admin.id),
  );
});
