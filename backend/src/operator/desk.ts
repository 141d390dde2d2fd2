import { LEASE_MINUTES, type DeskReceipt } from "@expense/domain/api/operator";
import { found, Refusal } from "@expense/domain/errors";
import dayjs from "dayjs";

import type { Operator } from "../actor";
import { changeCompany, type Change } from "../audit/change";
import { recordViews } from "../audit/views";
import { getCompany } from "../companies/repository";
import type { Context } from "../context";
import type { ReceiptRow } from "../database/schema/receipts";
import { visibleReceipt } from "../receipts/access";
import { findReceipt, type LoadedReceipt } from "../receipts/repository";
import { receiptView } from "../receipts/view";
import { leaseOldest, leaseOne, type Lease } from "./repository";

const leaseFor = ({ now }: Context, operator: Operator): Lease => ({
  operatorId: operator.id,
  now: now().toISOString(),
  until: dayjs(now()).add(LEASE_MINUTES, "minute").toISOString(),
});

/** For receipts that the operator may see, all of one company. */
export async function deskViews(context: Context, operator: Operator, list: LoadedReceipt[]): Promise<DeskReceipt[]> {
  const receipts = list.map(({ receipt }) => receipt);
  await recordViews(context, operator, "receipt", receipts);
  const companyName = receipts[0] ? (await getCompany(context.db, receipts[0])).name : "";
  return list.map((loaded) => ({
    ...receiptView(loaded),
    companyName,
    claimed: loaded.item && { date: loaded.item.date, amountYen: loaded.item.amountYen },
    queuedAt: loaded.receipt.queuedAt,
    leasedUntil: loaded.receipt.leasedUntil,
  }));
}

const deskView = async (context: Context, operator: Operator, loaded: LoadedReceipt) =>
  found((await deskViews(context, operator, [loaded]))[0]);

export const showOnDesk = async (context: Context, operator: Operator, id: string) =>
  deskView(context, operator, await visibleReceipt(context.db, operator, id));

export async function leaseNext(context: Context, operator: Operator, except: string[]) {
  const leased = await leaseOldest(context.db, leaseFor(context, operator), except);
  return leased ? showOnDesk(context, operator, leased.id) : null;
}

export async function renewLease(context: Context, operator: Operator, id: string) {
  const renewed = await leaseOne(context.db, leaseFor(context, operator), id);
  const receipt = await showOnDesk(context, operator, id);
  if (!renewed) throw new Refusal(receipt.leasedUntil ? "receipt_leased" : "receipt_not_waiting");
  return receipt;
}

/** Runs an operator's work on a receipt inside its company's transaction, unless a colleague holds it. */
export async function changeOnDesk(
  context: Context,
  operator: Operator,
  id: string,
  work: (change: Change, receipt: ReceiptRow) => Promise<void>,
) {
  const { companyId } = (await visibleReceipt(context.db, operator, id)).receipt;
  await changeCompany(context, { companyId, actorId: operator.id }, async (change) => {
    const { receipt } = await visibleReceipt(change.tx, operator, id);
    if (receipt.leasedBy !== operator.id && receipt.leasedUntil && receipt.leasedUntil > change.at)
      throw new Refusal("receipt_leased");
    await work(change, receipt);
  });
  // The work itself, such as shelving kept evidence, may have been the last that operators are allowed to see of it.
  return deskView(context, operator, found(await findReceipt(context.db, operator, id)));
}
