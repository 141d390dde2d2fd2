import type { PageQuery, ParsedRequestOf } from "@expense/domain/api/endpoint";
import type { paymentsApi } from "@expense/domain/api/payments";
import { tokyoDay } from "@expense/domain/dates";
import { found, Refusal } from "@expense/domain/errors";
import { sumYen } from "@expense/domain/money";
import { personName } from "@expense/domain/people";

import type { Employee } from "../actor";
import { changeAs, type Change } from "../audit/change";
import { recordViews } from "../audit/views";
import { readBankDetails } from "../bank/service";
import { reconcileUnpaidClaim } from "../claims/reconcile";
import { claimRows, findClaim, listPaidClaims } from "../claims/repository";
import type { Context } from "../context";
import { everyPage, mapPage } from "../database/paging";
import { CSV_TYPE, csvFile, type CsvColumns } from "../files/csv";
import type { FileReply } from "../http/route";
import { refuseFutureDate } from "../items/service";
import { notify, notifyEach } from "../notifications/notify";
import { countClaims, listOwedClaims, listPeopleOwed } from "./repository";

export async function listOwed(context: Context, admin: Employee, query: PageQuery) {
  const people = await listPeopleOwed(context.db, admin, query);
  const ids = people.items.map(({ id }) => id);
  const owed = await listOwedClaims(context.db, admin, "ownerId", ids);
  await recordViews(context, admin, "claim", owed);
  const banks = await readBankDetails(context, admin, ids);
  return mapPage(people, (person) => {
    const claims = owed.filter(({ ownerId }) => ownerId === person.id);
    const amountYen = sumYen(claims.map(({ reimburseYen }) => reimburseYen));
    return { ...person, claims, amountYen, bank: banks.get(person.id), hasBankDetails: banks.has(person.id) };
  });
}

const ACCOUNT_TYPE_NAMES = { ordinary: "普通", current: "当座", savings: "貯蓄" };

const TRANSFER_COLUMNS: CsvColumns<Awaited<ReturnType<typeof listOwed>>["items"][number]> = {
  employee: (person) => personName(person, "ja"),
  amount: ({ amountYen }) => amountYen,
  bank_code: ({ bank }) => bank?.bankCode,
  bank_name: ({ bank }) => bank?.bankName,
  branch_code: ({ bank }) => bank?.branchCode,
  branch_name: ({ bank }) => bank?.branchName,
  account_type: ({ bank }) => bank && ACCOUNT_TYPE_NAMES[bank.accountType],
  account_number: ({ bank }) => bank?.accountNumber,
  account_holder: ({ bank }) => bank?.holderName,
  employee_id: ({ id }) => id,
  claim_ids: ({ claims }) => claims.map(({ id }) => id).join(" "),
};

/** Made for each download and never stored, so bank details are at rest only in their encrypted form. */
export async function transferFile(context: Context, admin: Employee): Promise<FileReply> {
  await changeAs(context, admin, async ({ audit, companyId }) =>
    audit({ entity: "company", entityId: companyId, action: "bank_details_downloaded", ownerId: null, changes: null }),
  );
  return {
    content: csvFile(
      TRANSFER_COLUMNS,
      everyPage((query) => listOwed(context, admin, query)),
    ),
    mediaType: CSV_TYPE,
    fileName: `reimbursements_${tokyoDay(context.now())}.csv`,
  };
}

/** Claims are named one by one, so a claim exported after the admin looked is never marked paid with them. */
export async function recordPayment(
  change: Change,
  { action, date, claimIds }: ParsedRequestOf<typeof paymentsApi.record>["body"],
) {
  const ids = [...new Set(claimIds)];
  if ((await countClaims(change.tx, change, ids)) < ids.length) throw new Refusal("not_found");
  const claims = await listOwedClaims(change.tx, change, "id", ids);
  if (claims.length < ids.length) throw new Refusal("claim_not_owed");
  if (action === "plan") return claimRows.updateAll(change, claims, "payment_planned", { plannedPayOn: date });

  refuseFutureDate(change, date);
  await claimRows.updateAll(change, claims, "paid", { paidOn: date, settledElsewhere: action === "settleElsewhere" });
  await notifyEach(
    change,
    "claim_paid",
    claims.map(({ id, ownerId }) => ({ userId: ownerId, claimId: id })),
  );
}

export async function listPaid(context: Context, admin: Employee, query: PageQuery) {
  const page = await listPaidClaims(context.db, admin, query);
  await recordViews(context, admin, "claim", page.items);
  return page;
}

/** The mistaken payment stays in the claim's history. */
export async function undoPayment(change: Change, claimId: string) {
  const claim = found(await findClaim(change.tx, change, claimId));
  if (claim.paidOn === null) throw new Refusal("claim_not_paid");
  const unpaid = await claimRows.update(change, claim, "payment_undone", { paidOn: null, settledElsewhere: false });
  await notify(change, [claim.ownerId], "payment_undone", { claimId });
  await reconcileUnpaidClaim(change, unpaid);
}
