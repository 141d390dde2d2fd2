import { MAX_FILE_BYTES } from "@expense/domain/limits";
import { createHash, randomUUID } from "node:crypto";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { fileForm } from "./client";
import {
  addItem,
  announce,
  capture,
  confirm,
  confirmedReceipt,
  draftClaim,
  eventually,
  PAST_DAY,
  photo,
  submittedClaim,
} from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend();

const upload = (owner, id, bytes, field = "image") =>
  owner.send("PUT", `/receipts/${id}/image`, fileForm(field, bytes));
const filesOf = (id) => [...backend.files.stored.keys()].filter((key) => key.includes(id));

describe("upload", () => {
  test("known fault 3: repeating an upload gives one receipt, and other bytes never replace it", async () => {
    const { applicant, colleague } = await backend.addCompany();
    const [id, bytes] = [randomUUID(), await photo()];
    await Promise.all([announce(applicant, { id }), announce(applicant, { id })]);
    expect((await applicant.get(`/receipts/${id}`)).status).toBe("uploading");
    const replies = await Promise.all([upload(applicant, id, bytes), upload(applicant, id, bytes)]);
    expect(replies.map(({ body }) => body.status)).toEqual(["digitizing", "digitizing"]);
    await announce(applicant, { id });

    expect((await upload(applicant, id, await photo())).body.code).toBe("image_already_stored");
    await expect(announce(colleague, { id })).rejects.toThrow("receipt_id_taken");
    const { items } = await applicant.get("/receipts");
    expect(items).toMatchObject([
      { id, image: { version: 1, sha256: createHash("sha256").update(bytes).digest("hex") } },
    ]);
    expect((await applicant.send("GET", `/receipts/${id}/image`)).bytes).toEqual(bytes);
    expect(filesOf(id)).toHaveLength(2);
  });

  test("a store that fails gives a retryable error, and nothing is half saved", async () => {
    const { applicant } = await backend.addCompany();
    const [id, bytes] = [await announce(applicant), await photo()];
    backend.files.failNext(2);
    const statuses = [];
    for (let tries = 0; tries < 3; tries++) statuses.push((await upload(applicant, id, bytes)).status);
    expect(statuses).toEqual([503, 503, 200]);
  });

  test.each([
    ["an empty file", async () => Buffer.alloc(0), "400 file_empty"],
    ["a text file", async () => Buffer.from("領収書 3,300円"), "415 file_unsupported"],
    ["half a JPEG", async () => (await photo()).subarray(0, 900), "400 file_damaged"],
    ["a file just over 30 MB", async () => Buffer.alloc(MAX_FILE_BYTES + 1), "413 file_too_large"],
    ["a file far over 30 MB", async () => Buffer.alloc(MAX_FILE_BYTES * 1.5), "413 file_too_large"],
  ])("%s is refused with its reason", async (_, bytes, refusal) => {
    const applicant = await backend.signIn("applicant@example.org");
    const id = await announce(applicant);
    expect(await applicant.refusal("PUT", `/receipts/${id}/image`, fileForm("image", await bytes()))).toBe(refusal);
    expect((await applicant.get(`/receipts/${id}`)).status).toBe("uploading");
  });

  test("a request without the image field says so", async () => {
    const { applicant } = await backend.addCompany();
    const id = await announce(applicant);
    expect((await upload(applicant, id, await photo(), "file")).body.code).toBe("file_missing");
    expect(await applicant.refusal("PUT", `/receipts/${id}/image`, {})).toBe("400 file_missing");
    for (const type of ["multipart/form-data", "multipart/form-data; boundary=other"]) {
      const { body } = await applicant.send("PUT", `/receipts/${id}/image`, "no form", { "content-type": type });
      expect(body.code).toBe("file_missing");
    }
  });

  test("known fault 13: location is removed, and a turned photo is shown upright with its pixels unchanged", async () => {
    const { applicant } = await backend.addCompany();
    const bytes = await sharp(await photo())
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSMapDatum: "SOMEWHERE-SECRET" } })
      .toBuffer();
    expect(bytes.includes("SOMEWHERE-SECRET")).toBe(true);
    const { id } = await capture(applicant, { bytes });
    const [stored, ...pictures] = await Promise.all(
      ["image", "thumbnail", "preview"].map(
        async (kind) => (await applicant.send("GET", `/receipts/${id}/${kind}`)).bytes,
      ),
    );
    expect(stored.includes("SOMEWHERE-SECRET")).toBe(false);
    expect(await sharp(stored).raw().toBuffer()).toEqual(await sharp(bytes).raw().toBuffer());
    for (const picture of pictures)
      expect(
        await sharp(picture)
          .metadata()
          .then(({ width, height }) => width > height),
      ).toBe(true);
    expect((await upload(applicant, id, bytes)).status).toBe(200);
    expect(await applicant.refusal("GET", `/receipts/${id}/preview?page=2`)).toBe("404 not_found");
  });

  test("a wrong rough reading is dropped, and never costs the upload", async () => {
    const { applicant } = await backend.addCompany();
    const receipt = await capture(applicant, {
      provisional: { date: "2999-01-01", amountYen: -4 },
      capturedAt: "2999-01-01T00:00:00+09:00",
    });
    expect(receipt.best).toEqual({ date: null, amountYen: null, payee: null });
    expect(Date.parse(receipt.capturedAt)).toBeLessThanOrEqual(Date.now());
  });
});

describe("lists", () => {
  test("acceptance check 1: a new company's Home is all zeros", async () => {
    const { hasReceipts, ...counts } = await (await backend.signIn("applicant@example.com")).get("/home");
    expect([hasReceipts, new Set(Object.values(counts))]).toEqual([false, new Set([0])]);
  });

  test("pages hold each receipt once, in order, and Home's counts match the filters", async () => {
    const company = await backend.addCompany();
    const { applicant } = company;
    const dates = ["2025-01-03", "2025-01-05", "2025-01-03", "2025-01-01", "2025-01-03"];
    const receipts = [];
    for (const date of dates)
      receipts.push(await capture(applicant, { provisional: { date }, capturedAt: "2025-02-01T00:00:00Z" }));
    await confirm(company, receipts[0].id, { date: dates[0] });
    for (let times = 0; times < 2; times++)
      await applicant.post(`/receipts/${receipts[1].id}/original`, { status: "posted" });

    const seen = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await applicant.get(`/receipts?order=date&limit=2&cursor=${cursor}`);
      seen.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(seen.map(({ best }) => best.date)).toEqual(dates.toSorted().reverse());
    expect(new Set(seen.map(({ id }) => id)).size).toBe(5);
    expect(await applicant.get("/home")).toMatchObject({
      waitingForData: 4,
      originalsNotPosted: 4,
      unclaimedCount: 5,
      hasReceipts: true,
    });
    for (const filter of ["waiting", "unposted"])
      expect((await applicant.get(`/receipts?filter=${filter}`)).items).toHaveLength(4);
    expect(await applicant.refusal("GET", "/receipts?cursor=WyJ4Il0")).toBe("400 cursor_invalid");
    expect(await applicant.refusal("GET", "/receipts/not-an-id")).toBe("404 not_found");
    expect(await applicant.refusal("GET", "/receipts/%zz")).toBe("404 not_found");
  });
});

describe("editing", () => {
  test("acceptance check 3: confirmed values are locked, and the rest stays the owner's", async () => {
    const company = await backend.addCompany();
    const { id } = await capture(company.applicant);
    expect((await company.applicant.patch(`/receipts/${id}`, { amountYen: "3000円" })).best.amountYen).toBe(3000);
    await confirm(company, id, { amountYen: "¥3,300" });
    for (const locked of [{ amountYen: 1 }, { date: "2025-01-01" }, { payee: "別の店" }]) {
      expect(await company.applicant.refusal("PATCH", `/receipts/${id}`, locked)).toBe("409 receipt_locked");
    }
    expect(
      await company.applicant.patch(`/receipts/${id}`, {
        purpose: "打合せ\0",
        attendees: "2名",
        categoryId: company.categories[1].id,
      }),
    ).toMatchObject({
      status: "digitized",
      amountYen: 3300,
      taxLines: [{ rate: 10, grossYen: 3300, taxYen: 300 }],
      item: { purpose: "打合せ", attendees: "2名", amountYen: 3300, date: PAST_DAY },
    });
  });

  test("an electronic receipt has no original to post", async () => {
    const { applicant } = await backend.addCompany();
    const { id } = await capture(applicant, { kind: "electronic" });
    expect(await applicant.refusal("POST", `/receipts/${id}/original`, { status: "posted" })).toBe(
      "409 original_not_expected",
    );
    expect((await applicant.get("/home")).originalsNotPosted).toBe(0);
  });

  test("discarding removes the receipt, its item and its files", async () => {
    const company = await backend.addCompany();
    const { id } = await confirmedReceipt(company);
    const claim = await draftClaim(company.applicant, [await addItem(company, { receiptId: id })]);
    await company.applicant.send("GET", `/receipts/${id}/preview`);
    await company.applicant.delete(`/receipts/${id}`);
    expect(await company.applicant.get(`/claims/${claim.id}`)).toMatchObject({ totalYen: 0, items: [] });
    await eventually(() => filesOf(id).length === 0);
  });

  test("a receipt that was ever submitted, or whose paper was sent, cannot be discarded", async () => {
    const company = await backend.addCompany();
    const { applicant } = company;
    const claim = await submittedClaim(company);
    await applicant.post(`/claims/${claim.id}/withdraw`);
    await applicant.delete(`/claims/${claim.id}`);
    const posted = await applicant.post(`/receipts/${(await capture(applicant)).id}/original`, { status: "posted" });
    for (const id of [claim.items[0].receiptId, posted.id])
      expect(await applicant.refusal("DELETE", `/receipts/${id}`)).toBe("409 receipt_is_evidence");
  });
});

describe("duplicates", () => {
  test("the same file or the same values warn within a company, and name only one's own twin", async () => {
    const [company, other] = [await backend.addCompany(), await backend.addCompany()];
    const bytes = await photo();
    const first = await capture(company.applicant, { bytes });
    expect((await capture(other.applicant, { bytes })).duplicate).toBeNull();
    expect((await capture(company.colleague, { bytes })).duplicate).toEqual({ reason: "same_file", receiptId: null });

    await confirm(company, first.id, { payee: "株式会社 ＡＢＣ商店" });
    expect((await confirmedReceipt(company, { payee: "ABC商店" })).duplicate).toEqual({
      reason: "same_values",
      receiptId: first.id,
    });
    expect((await confirmedReceipt(company, { payee: "ABC商店", amountYen: 3301 })).duplicate).toBeNull();
  });
});
