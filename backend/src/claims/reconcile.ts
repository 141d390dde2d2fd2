import { isEditable, waitsForOperator } from "@expense/domain/claims";
import { Refusal } from "@expense/domain/errors";
import { exceedsReceipt } from "@expense/domain/items";
import { isDeepStrictEqual } from "node:util";

import type { Change } from "../audit/change";
import type { ClaimRow } from "../database/schema/claims";
import type { ReceiptRow } from "../database/schema/receipts";
import { isInAnExport } from "../exports/repository";
import { findItemOfReceipt, itemRows, listItemsOfClaim, receiptsOf } from "../items/repository";
import { currentTaxLines } from "../items/view";
import { adminIds, notify } from "../notifications/notify";
import { saveClaim } from "./save";
import { returnOverclaimed } from "./workflow";

async function tellApproverIfReady(change: Change, claim: ClaimRow, before: ReceiptRow) {
  if (!claim.waitingFor || !waitsForOperator(claim, [before])) return;
  const receipts = receiptsOf(await listItemsOfClaim(change.tx, change, claim.id));
  if (!waitsForOperator(claim, receipts))
    await notify(change, [claim.waitingFor], "claim_ready", { claimId: claim.id });
}

/** Money that has been paid cannot be sent back, and an erased owner could not resubmit. */
const isReturnable = ({ status, paidOn, restricted }: ClaimRow) =>
  status !== "exported" && paidOn === null && !restricted;

async function refuseWhileExporting(change: Change, { id, status }: ClaimRow) {
  if (status !== "exported" && (await isInAnExport(change.tx, id))) throw new Refusal("claim_being_exported");
}

/** A receipt may have been corrected downward while the claim counted as paid. */
export async function reconcileUnpaidClaim(change: Change, claim: ClaimRow) {
  if (!isReturnable(claim)) return;
  const items = await listItemsOfClaim(change.tx, change, claim.id);
  if (!items.some(({ item, receipt }) => receipt && exceedsReceipt(item.amountYen, receipt.amountYen))) return;
  await refuseWhileExporting(change, claim);
  await returnOverclaimed(change, claim);
}

/** Brings a frozen claim in line with what an operator has just settled for one of its receipts. */
export async function reconcileClaim(change: Change, before: ReceiptRow, receipt: ReceiptRow) {
  const loaded = await findItemOfReceipt(change.tx, change, receipt.id);
  if (!loaded?.claim || isEditable(loaded.claim.status)) return;
  const { item, claim } = loaded;
  const exported = claim.status === "exported";
  await refuseWhileExporting(change, claim);
  if (isReturnable(claim) && exceedsReceipt(item.amountYen, receipt.amountYen))
    return void (await returnOverclaimed(change, claim));

  const settled = ({ date, amountYen, taxLines }: ReceiptRow) => ({ date, amountYen, taxLines });
  if (!isDeepStrictEqual(settled(before), settled(receipt))) {
    // Exported books stay as they were written, so there even a change of tax is a difference to flag.
    const taxLines = currentTaxLines(loaded);
    const differsFromReceipt =
      item.date !== receipt.date ||
      item.amountYen !== receipt.amountYen ||
      (exported && !isDeepStrictEqual(taxLines, item.taxLines));
    await itemRows.update(change, item, "receipt_confirmed", {
      differsFromReceipt,
      taxLines: exported ? item.taxLines : taxLines,
    });
    if (differsFromReceipt) {
      if (claim.status === "submitted") await saveClaim(change, claim, "receipt_differs", {});
      await notify(change, [claim.ownerId, ...(await adminIds(change))], "receipt_differs", {
        claimId: claim.id,
        receiptId: receipt.id,
      });
    }
  }
  await tellApproverIfReady(change, claim, before);
}
