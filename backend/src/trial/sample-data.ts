import { addToDay, startOfMonth, tokyoDay } from "@expense/domain/dates";
import { found } from "@expense/domain/errors";
import { mainRate } from "@expense/domain/tax";
import { generateReceipt, type ReceiptKind } from "@expense/reader/generator/index";
import { randomUUID } from "node:crypto";

import type { Employee } from "../actor";
import { changeAs, changeCompany, type Change } from "../audit/change";
import { claimAllUnclaimed, updateClaim } from "../claims/drafts";
import { decideClaim, submitClaim } from "../claims/workflow";
import { listCategories } from "../companies/repository";
import type { Context } from "../context";
import { countHome } from "../home/repository";
import { createItem } from "../items/service";
import { confirmReceipt } from "../operator/entry";
import { ownReceipt } from "../receipts/access";
import { editReceipt, markPosted } from "../receipts/edit";
import { announceReceipt, storeImage } from "../receipts/upload";
import { findUserByEmail } from "../users/repository";

type Expense = [dayOfMonth: number, kind: ReceiptKind, category: string, purpose: string];
type Stage = { reaches: "approved" | "submitted" | "confirmed" | "uploaded"; title?: string; expenses: Expense[] };

const MONTH: Stage[] = [
  {
    reaches: "approved",
    title: "大阪出張",
    expenses: [
      [2, "rail", "旅費交通費", "大阪支社との打合せ"],
      [2, "taxi", "旅費交通費", "駅から支社まで"],
      [3, "hotel", "旅費交通費", "大阪出張の宿泊"],
    ],
  },
  {
    reaches: "submitted",
    title: "展示会の準備",
    expenses: [
      [9, "pdf", "消耗品費", "展示用の備品"],
      [10, "handwritten", "接待交際費", "取引先への贈答"],
      [10, "parking", "車両費", "会場の下見"],
    ],
  },
  {
    reaches: "confirmed",
    expenses: [
      [17, "restaurant", "会議費", "来期計画の打合せ"],
      [18, "fuel", "車両費", "社用車の給油"],
      [18, "convenience", "会議費", "会議用の飲み物"],
    ],
  },
  {
    reaches: "uploaded",
    expenses: [
      [24, "taxi", "旅費交通費", "客先からの帰社"],
      [25, "convenience", "消耗品費", "事務用品"],
    ],
  },
];

/** Plays last month through the services, as the trial's people would have. Does nothing once the applicant has receipts. */
export async function addSampleData(context: Context, report: (progress: string) => void) {
  const person = async (name: string) => found(await findUserByEmail(context.db, `${name}@example.com`));
  const employee = async (name: string, role: Employee["role"]): Promise<Employee> => {
    const { id, companyId } = await person(name);
    return { id, role, companyId: found(companyId), sessionId: "", signedInAt: "" };
  };
  const [applicant, approver, operator] = [
    await employee("applicant", "applicant"),
    await employee("approver", "approver"),
    await person("operator"),
  ];
  if ((await countHome(context.db, applicant)).hasReceipts)
    return report("The trial already has receipts, so no sample data was added.");

  const categories = await listCategories(context.db, applicant);
  const categoryId = (name: string) =>
    categories.find((category) => category.name === name && category.active)?.id ?? null;
  const dayOf = (dayOfMonth: number) =>
    addToDay(addToDay(startOfMonth(tokyoDay(context.now())), -1, "month"), dayOfMonth - 1, "day");
  const asApplicant = <Result>(work: (change: Change) => Promise<Result>) => changeAs(context, applicant, work);
  const all = MONTH.flatMap(({ expenses }) => expenses);

  async function addReceipt(expense: Expense, { reaches }: Stage) {
    const [dayOfMonth, kind, category, purpose] = expense;
    report(`Inventing receipt ${all.indexOf(expense) + 1} of ${all.length}`);
    const { bytes, truth } = await generateReceipt({
      seed: 100 + all.indexOf(expense),
      kind,
      date: dayOf(dayOfMonth),
      damage: true,
    });
    const id = randomUUID();
    await asApplicant((change) =>
      announceReceipt(change, applicant, { id, capturedAt: `${truth.date}T18:00:00+09:00` }),
    );
    await storeImage(context, applicant, id, "upload", async () => bytes);
    await asApplicant((change) => editReceipt(change, applicant, id, { categoryId: categoryId(category), purpose }));
    if (reaches === "uploaded") return;
    await changeCompany(context, { companyId: applicant.companyId, actorId: operator.id }, async (change) =>
      confirmReceipt(change, (await ownReceipt(change.tx, applicant, id)).receipt, {
        ...truth,
        taxRate: found(mainRate(truth.taxLines)),
      }),
    );
    if (reaches !== "confirmed" && kind !== "pdf") await asApplicant((change) => markPosted(change, applicant, id));
  }

  const fare = {
    date: dayOf(3),
    amountYen: 480,
    categoryId: categoryId("旅費交通費"),
    purpose: "地下鉄 梅田から難波の往復",
  };
  await asApplicant((change) => createItem(change, applicant, fare));
  for (const stage of MONTH) {
    for (const expense of stage.expenses) await addReceipt(expense, stage);
    if (!stage.title) continue;
    const { id, version, waitingFor } = await asApplicant(async (change) => {
      const draft = await claimAllUnclaimed(change, applicant, "ja");
      await updateClaim(change, applicant, draft.id, { title: stage.title });
      return submitClaim(change, applicant, draft.id);
    });
    if (stage.reaches !== "approved" || waitingFor !== approver.id) continue;
    await changeAs(context, approver, (change) => decideClaim(change, approver, id, { action: "approve", version }));
  }
}
