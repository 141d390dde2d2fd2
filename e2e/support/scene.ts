import { tokyoDay } from "@expense/domain/dates";
import { readFile } from "node:fs/promises";

import type { Backend, Company } from "../../backend/test/backend";
import { mismatch, moveOriginal, openBatch, receive, runExport, shelve } from "../../backend/test/books-steps";
import { addSource, importedLine, importInto, plainStatement } from "../../backend/test/card-steps";
import { ask, BANK_DETAILS, erase, hold, nightOf } from "../../backend/test/privacy/steps";
import {
  addItem,
  approvedClaim,
  capture,
  confirm,
  confirmedReceipt,
  draftClaim,
  proposalOf,
  submittedClaim,
} from "../../backend/test/steps";
import { samplePath } from "./browser";

const LONG_PAYEE = "株式会社グランドパシフィックホテルアンドリゾーツ 東京ベイ舞浜 メインダイニング";
const LONG_TITLE = "第3四半期 関西地区の販売代理店訪問と展示会の準備にかかった経費（追加分を含む）";

/** A company in mid-month, with something in every state and names as long as real ones get. */
export async function setScene(backend: Backend, company: Company) {
  const { applicant, approver, colleague, admin } = company;
  await admin.patch("/company", { name: "つきかげ物産インターナショナルホールディングス株式会社" });
  await applicant.patch("/me", { displayName: "ヴァンダービルト＝佐藤 アレクサンドラ 花子" });
  await applicant.put("/me/bank-details", BANK_DETAILS);

  const leaver = await backend.addUser("applicant", company.id);
  await receive(company, (await confirmedReceipt(company, { amountYen: 760 }, leaver)).id);
  const erased = await erase(company, leaver);
  await nightOf(backend, erased, tokyoDay(new Date()), 91);
  backend.setClock();

  const photographed = async (sample: string) => capture(applicant, { bytes: await readFile(samplePath(sample)) });
  const keyed = async (sample: string, entry: object) => confirm(company, (await photographed(sample)).id, entry);
  const itemOf = ({ id }: { id: string }) => addItem(company, { receiptId: id, purpose: "大阪支社との打合せ" });

  const shelved = await keyed("rail-4.jpg", { payee: "東都旅客鉄道", amountYen: 14_200 });
  const exported = await approvedClaim(company, [await itemOf(shelved)], { title: "大阪出張" });
  await approvedClaim(company, [await addItem(company, {}, colleague)], { owner: colleague });
  await shelve(company, shelved.id);
  const job = await runExport(company);
  await approvedClaim(company, [await addItem(company)]);

  const hotel = await keyed("hotel-5.jpg", { payee: LONG_PAYEE, amountYen: 1_234_567 });
  const submitted = await submittedClaim(company, [await itemOf(hotel), await addItem(company)], { title: LONG_TITLE });
  const rejected = await submittedClaim(company, [await addItem(company)], { title: "2月の交通費" });
  const rejection = { action: "reject", reason: "訪問先の会社名を用途に書いてください。", version: rejected.version };
  await approver.post(`/claims/${rejected.id}/decisions`, rejection);
  const draft = await draftClaim(applicant, [await addItem(company)]);
  const item = await addItem(company);

  const receipt = await keyed("taxi-3.jpg", {});
  const { id: batchId } = await openBatch(company, `B-${company.id.slice(0, 8)}`);
  await moveOriginal(company, hotel.id, "received", { batchId });
  const differing = await confirmedReceipt(company, { payee: "みなも文具店", amountYen: 980 });
  await mismatch(company, differing.id);

  const { read } = backend.reader;
  const values = { date: "2025-03-03", amountYen: 845, payee: "ゆずりはマート", taxRates: [8, 10] };
  backend.reader.read = async () => proposalOf({ ...values, sure: ["date", "amountYen"] });
  const provisional = await photographed("convenience-1.jpg");
  backend.reader.read = read;
  const corrected = await keyed("restaurant-2.jpg", { payee: "ダイニングソラマメ", amountYen: 15_119 });
  await applicant.post(`/receipts/${corrected.id}/corrections`, { reason: "合計が違います。", amountYen: 15_719 });

  const line = await importedLine(applicant, undefined, { label: "法人カード（営業部）", paidBy: "company" });
  const source = await addSource(applicant, { issuer: "pasmo" });
  await importInto(applicant, source, plainStatement("2025/03/10,霧ヶ原 → 風見台,178", "2025/03/09,払戻,-220"));

  const request = await ask(applicant);
  await hold(company, undefined, colleague);
  await admin.post("/verification");

  const receipts = { receipt, provisional, corrected, differing, hotel };
  return { ...receipts, exported, submitted, rejected, draft, item, job, batchId, line, source, request, erased };
}
export type Scene = Awaited<ReturnType<typeof setScene>>;
